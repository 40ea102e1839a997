import { useState } from "react";

import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { DisclosureIcon } from "../../components/DisclosureIcon";
import { DividedList } from "../../components/Divider";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { Screen, ScreenContent } from "../../components/Screen";
import type { SignedInState } from "../../services/SessionManager";
import { DeleteAccountButton } from "../account/DeleteAccountButton";
import { WelcomeHeader } from "../account/WelcomeHeader";
import { InviteCard } from "./InviteCard";
import { InviteCodeCard } from "./InviteCodeCard";

interface Props {
  session: SignedInState;
  onCreateShop(): void;
}

export function JoinShopScreen({ session, onCreateShop }: Props) {
  const { invites, formerShopName } = session.account;
  const hasInvite = invites.length > 0;
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const isCodeVisible = isCodeRequested || !hasInvite;
  return (
    <Screen>
      <WelcomeHeader title={hasInvite ? "You’re invited" : "Join your team"} />
      <ScreenContent>
        {formerShopName && !hasInvite && (
          <Banner
            tone="warning"
            icon="person-remove"
            title={`You’re no longer a member of ${formerShopName}.`}
            message="If that’s a mistake, ask its admin for a new invite."
          />
        )}
        {invites.map((invite) => (
          <InviteCard key={invite.id} session={session} invite={invite} />
        ))}
        {isCodeVisible && <InviteCodeCard session={session} />}
        <Card>
          <DividedList>
            {!isCodeVisible && (
              <ListRow
                leading={<IconTile icon="key" />}
                title="Enter an invite code"
                subtitle="To join a different shop"
                trailing={<DisclosureIcon />}
                onPress={() => setIsCodeRequested(true)}
              />
            )}
            <ListRow
              leading={<IconTile icon="storefront" />}
              title="Set up your own shop"
              subtitle="Free for one person"
              trailing={<DisclosureIcon />}
              onPress={onCreateShop}
            />
          </DividedList>
        </Card>
        <DeleteAccountButton />
      </ScreenContent>
    </Screen>
  );
}
