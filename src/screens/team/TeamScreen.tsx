import { useEffect, useState } from "react";

import { Banner } from "../../components/Banner";
import { ConnectionPill } from "../../components/ConnectionPill";
import { EmptyState } from "../../components/EmptyState";
import { FooterButton } from "../../components/FooterButton";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { Screen, ScreenContent, ScreenFooter } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { SectionCard } from "../../components/SectionCard";
import { usePaywall } from "../../context/PaywallProvider";
import { useCurrentMember, useShop } from "../../context/ShopProvider";
import { hasRole } from "../../domain/permissions";
import { useMember } from "../../hooks/useMembers";
import { useSyncStatus } from "../../hooks/useSync";
import { useMembersWithStatus } from "../../hooks/useTeam";
import type { ScreenProps } from "../../types/navigation";
import { InviteMenuSheet } from "./InviteMenuSheet";
import { InviteRow } from "./InviteRow";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { NewInviteSheet } from "./NewInviteSheet";

export function TeamScreen({ navigation }: ScreenProps<"Team">) {
  const isPro = useShop().plan === "pro";
  const isAdmin = hasRole(useCurrentMember(), "admin");
  const isOffline = useSyncStatus("connection") === "offline";
  const { requirePro } = usePaywall();
  const members = useMembersWithStatus("active");
  const invites = useMembersWithStatus("invited");
  const removedMembers = useMembersWithStatus("removed");
  const [isInviting, setIsInviting] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMember = useMember(selectedId);

  useEffect(() => {
    if (!isAdmin) navigation.popToTop();
  }, [isAdmin, navigation]);

  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="Team" onBack={navigation.goBack}>
          <ConnectionPill />
        </HeaderBar>
      </ScreenHeader>
      <ScreenContent>
        <ReadOnlyBanner />
        {isOffline && (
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
                onPress={() => setSelectedId(invite.id)}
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
              onPress={() => setSelectedId(member.id)}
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
      </ScreenContent>
      <ScreenFooter>
        <FooterButton
          icon={isPro ? "person-add" : "lock-closed"}
          label="Invite someone"
          onPress={() => requirePro("team", () => setIsInviting(true))}
        />
      </ScreenFooter>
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
    </Screen>
  );
}
