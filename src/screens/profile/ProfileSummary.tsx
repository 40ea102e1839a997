import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { MemberAvatar } from "../../components/MemberAvatar";
import { useCurrentMember } from "../../context/ShopProvider";
import { spacing } from "../../theme/tokens";
import { ROLE_LABELS } from "../../utils/formatText";

export function ProfileSummary() {
  const member = useCurrentMember();
  return (
    <View style={styles.summary}>
      <MemberAvatar memberId={member.id} size={72} />
      <View style={styles.titles}>
        <AppText variant="heading" style={styles.centeredText}>
          {member.name}
        </AppText>
        {member.email && (
          <AppText variant="caption" color="muted" style={styles.centeredText}>
            {member.email}
          </AppText>
        )}
      </View>
      <View>
        <Badge tone="brand" label={ROLE_LABELS[member.role]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: spacing.sm, padding: spacing.lg },
  titles: { alignSelf: "stretch" },
  centeredText: { textAlign: "center" },
});
