import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { ChangeHighlight } from "../../../components/ChangeHighlight";
import { Icon } from "../../../components/Icon";
import { MemberAvatar } from "../../../components/MemberAvatar";
import { Touchable } from "../../../components/Touchable";
import type { DaySegment } from "../../../domain/calendarLayout";
import { useRecentChangeLabel } from "../../../hooks/useRecentChange";
import { fonts, radii, spacing } from "../../../theme/tokens";
import { joinDetails } from "../../../utils/formatText";
import { useBookingColors } from "../useBookingColors";
import { useSegmentDescription } from "../useSegmentDescription";

export function AgendaRow({
  segment,
  onPress,
}: {
  segment: DaySegment;
  onPress(): void;
}) {
  const { id, memberId, customerName } = segment.occurrence;
  const changeLabel = useRecentChangeLabel(id);
  const colors = useBookingColors(memberId);
  const { title, subtitle, startTime, endTime, icon, accessibilityLabel } =
    useSegmentDescription(segment);
  const isCustomerShown = customerName === title || customerName === subtitle;
  const caption = joinDetails(!isCustomerShown && customerName, changeLabel);
  return (
    <ChangeHighlight recordId={id}>
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.times}>
          <AppText variant="captionStrong" isTabular>
            {startTime}
          </AppText>
          {endTime && (
            <AppText variant="caption" color="muted" isTabular>
              {endTime}
            </AppText>
          )}
        </View>
        <View style={[styles.stripe, { backgroundColor: colors.solid }]} />
        <View style={styles.labels}>
          <AppText numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="detail" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
          {caption ? (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={changeLabel ? 2 : 1}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
        {icon && <Icon name={icon} size={16} color="muted" />}
        {memberId && <MemberAvatar memberId={memberId} />}
      </Touchable>
    </ChangeHighlight>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
  },
  times: { minWidth: 62, alignItems: "flex-end", gap: 2 },
  stripe: { width: spacing.xs, alignSelf: "stretch", borderRadius: radii.pill },
  labels: { flex: 1 },
  title: { fontFamily: fonts.condensedBold, fontSize: 18, letterSpacing: 0.6 },
});
