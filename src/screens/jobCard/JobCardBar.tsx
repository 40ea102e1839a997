import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../components/AppText";
import { BrandGradient } from "../../components/BrandGradient";
import { ConnectionPill } from "../../components/ConnectionPill";
import { RegistrationPlate } from "../../components/RegistrationPlate";
import { BackButton } from "../../components/ScreenHeader";
import { TimerBadge } from "../../components/TimerBadge";
import { useBrandTheme } from "../../context/BrandThemeProvider";
import { useCurrentMember } from "../../context/ShopProvider";
import { useIsNarrowLayout } from "../../hooks/useIsNarrowLayout";
import { useLabourEntries } from "../../hooks/useLabourEntries";
import type { UnversionedJobDetails } from "../../services/jobService";
import { sizes, spacing } from "../../theme/tokens";
import { formatVehicleName } from "../../utils/formatText";

interface Props {
  details: UnversionedJobDetails;
  isCollapsed: boolean;
  menuButton: ReactNode;
  onBack(): void;
}

/** The fixed top of the card. It names the vehicle once the header has scrolled away. */
export function JobCardBar({
  details,
  isCollapsed,
  menuButton,
  onBack,
}: Props) {
  const { colors } = useBrandTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <BrandGradient
      colors={[colors.brand, colors.brand]}
      glowHeight={paddingTop + sizes.touchTarget}
      style={[styles.bar, { paddingTop }]}
    >
      <BackButton onPress={onBack} />
      {isCollapsed ? (
        <CollapsedTitle details={details} />
      ) : (
        <AppText
          variant="subheading"
          color="onBrand"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          Job card
        </AppText>
      )}
      <ConnectionPill isCompact={isCollapsed} />
      {!isCollapsed && menuButton && (
        <View style={styles.menuButton}>{menuButton}</View>
      )}
    </BrandGradient>
  );
}

/** Shows the member's own timer on this job, or else a colleague's. */
function CollapsedTitle({ details: { job, vehicle } }: Pick<Props, "details">) {
  const isNarrow = useIsNarrowLayout();
  const member = useCurrentMember();
  const { data: entries = [] } = useLabourEntries(job.id);
  const timers = entries.filter(({ endedAt }) => endedAt === null);
  const timer =
    timers.find(({ memberId }) => memberId === member.id) ?? timers[0];
  const isNameVisible = !timer || !isNarrow;
  return (
    <Animated.View entering={FadeIn} style={styles.collapsedTitle}>
      <RegistrationPlate registration={vehicle.registration} isOnBrand />
      <AppText
        variant="detailStrong"
        color="onBrand"
        role="heading"
        numberOfLines={1}
        style={styles.title}
      >
        {isNameVisible &&
          formatVehicleName({ make: vehicle.make, model: vehicle.model })}
      </AppText>
      {timer && <TimerBadge timer={timer} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  collapsedTitle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  menuButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
