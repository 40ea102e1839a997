import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Avatar } from "../../components/MemberAvatar";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { MEMBER_COLORS } from "../../theme/palette";
import { shadows, spacing } from "../../theme/tokens";

export function SignInIllustration() {
  const isNarrow = useIsNarrowLayout();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={[styles.card, styles.jobCard]}>
        <RegistrationPlate registration="KTR482" />
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}
        >
          {isNarrow ? "Brakes" : "Front brakes"}
        </AppText>
        <Badge tone="success" icon="stopwatch" label="42:17" />
      </Card>
      {!isNarrow && (
        <>
          <ChangeCard
            memberName="Sam K"
            color={MEMBER_COLORS[2]}
            description="added 2× brake rotor"
            style={styles.partCard}
          />
          <ChangeCard
            memberName="Priya D"
            color={MEMBER_COLORS[1]}
            description="priced them"
            style={styles.priceCard}
          />
        </>
      )}
    </View>
  );
}

interface ChangeCardProps {
  memberName: string;
  color: string;
  description: string;
  style: ViewStyle;
}

function ChangeCard({
  memberName,
  color,
  description,
  style,
}: ChangeCardProps) {
  const [firstName] = memberName.split(" ");
  return (
    <Card style={[styles.card, style]}>
      <Avatar name={memberName} color={color} />
      <AppText variant="detail" allowFontScaling={false} style={styles.text}>
        <AppText variant="detailStrong" allowFontScaling={false}>
          {firstName}
        </AppText>{" "}
        {description}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    justifyContent: "center",
    gap: 10,
    paddingVertical: spacing.xl,
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    boxShadow: shadows.floating,
  },
  jobCard: { transform: [{ rotate: "-2deg" }] },
  partCard: { marginLeft: "14%", transform: [{ rotate: "1.5deg" }] },
  priceCard: {
    marginLeft: "4%",
    marginRight: "26%",
    transform: [{ rotate: "-1deg" }],
  },
  text: { flex: 1 },
});
