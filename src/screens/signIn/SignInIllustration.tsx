import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Avatar } from "../../components/MemberAvatar";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { MEMBER_COLORS } from "../../theme/palette";
import { shadows, spacing } from "../../theme/tokens";

export function SignInIllustration() {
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
          Front brakes
        </AppText>
        <Badge tone="success" icon="stopwatch" label="42:17" />
      </Card>
      <Card style={[styles.card, styles.partCard]}>
        <Avatar name="Sam K" color={MEMBER_COLORS[2]} />
        <AppText variant="detail" allowFontScaling={false} style={styles.text}>
          <AppText variant="detailStrong" allowFontScaling={false}>
            Sam
          </AppText>{" "}
          added 2× brake rotor
        </AppText>
      </Card>
      <Card style={[styles.card, styles.priceCard]}>
        <Avatar name="Priya D" color={MEMBER_COLORS[1]} />
        <AppText variant="detail" allowFontScaling={false} style={styles.text}>
          <AppText variant="detailStrong" allowFontScaling={false}>
            Priya
          </AppText>{" "}
          priced them
        </AppText>
      </Card>
    </View>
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
