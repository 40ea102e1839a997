import { useState } from "react";

import { Banner } from "../../components/Banner";
import { EmptyState } from "../../components/EmptyState";
import { FooterButton } from "../../components/FooterButton";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { SectionCard } from "../../components/SectionCard";
import { usePaywall } from "../../context/PaywallProvider";
import { useShop } from "../../context/ShopProvider";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useMember } from "../../hooks/useMembers";
import { useSyncStatus } from "../../hooks/useSync";
import { useMembersWithStatus } from "../../hooks/useTeam";
import { SettingsPage } from "../settings/SettingsPage";
import { InviteMenuSheet } from "./InviteMenuSheet";
import { InviteRow } from "./InviteRow";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { NewInviteSheet } from "./NewInviteSheet";
import { ReadOnlyTeamBanner } from "./ReadOnlyTeamBanner";

export function TeamPage() {
  const isPro = useShop().plan === "pro";
  const isReadOnly = useIsReadOnly();
  const isOffline = useSyncStatus("connection") === "offline";
  const { requirePro } = usePaywall();
  const members = useMembersWithStatus("active");
  const invites = useMembersWithStatus("invited");
  const removedMembers = useMembersWithStatus("removed");
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = useMember(selectedId);

  const inviteButton = (
    <FooterButton
      icon={isPro ? "person-add" : "lock-closed"}
      label="Invite someone"
      onPress={() => requirePro("team", () => setIsInviting(true))}
    />
  );

  return (
    <>
      <SettingsPage title="Team" footer={!isReadOnly && inviteButton}>
        <ReadOnlyBanner />
        {!isPro && !isReadOnly && members.length > 1 && <ReadOnlyTeamBanner />}
        {isOffline && !isReadOnly && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title="Connect to change the team."
          />
        )}
        {invites.length > 0 && (
          <SectionCard
            icon="mail"
            title="Invited"
            summary={String(invites.length)}
          >
            {invites.map((invite) => (
              <InviteRow
                key={invite.id}
                invite={invite}
                onPress={
                  isReadOnly ? undefined : () => setSelectedId(invite.id)
                }
              />
            ))}
          </SectionCard>
        )}
        <SectionCard
          icon="people"
          title="Members"
          summary={String(members.length)}
        >
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              onPress={isReadOnly ? undefined : () => setSelectedId(member.id)}
            />
          ))}
        </SectionCard>
        {members.length + invites.length === 1 && (
          <EmptyState
            icon="people-outline"
            title="Bring your team in"
            message={`${isPro ? "Invite" : "With Pro, you can invite"} mechanics and front desk staff to share every job card, live.`}
          />
        )}
        {removedMembers.length > 0 && (
          <SectionCard
            icon="archive"
            title="Removed"
            summary={String(removedMembers.length)}
          >
            {removedMembers.map((member) => (
              <MemberRow key={member.id} member={member} />
            ))}
          </SectionCard>
        )}
      </SettingsPage>
      {isInviting && <NewInviteSheet onClose={() => setIsInviting(false)} />}
      {selectedMember?.status === "active" && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedId(null)}
        />
      )}
      {selectedMember?.status === "invited" && (
        <InviteMenuSheet
          invite={selectedMember}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
