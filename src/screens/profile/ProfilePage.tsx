import { SettingsPage } from "../settings/SettingsPage";
import { ProfileCards } from "./ProfileCards";

export function ProfilePage() {
  return (
    <SettingsPage title="Profile">
      <ProfileCards />
    </SettingsPage>
  );
}
