import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Icon } from "../../components/Icon";
import { SelectableCard } from "../../components/SelectableCard";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import type { SmsThreadSummary } from "../../services/sms/inboxService";
import { radii, spacing } from "../../theme/tokens";
import { getInitials } from "../../utils/formatText";
import { useAuthorLabel } from "../smsThread/useAuthorLabel";

interface Props {
  thread: SmsThreadSummary;
  isSelected: boolean;
  onPress(): void;
}

export function ThreadRow({ thread, isSelected, onPress }: Props) {
  const styles = useStyles();
  const { country } = useShop();
  const { formatDay, formatTime } = useFormatters();
  const authorLabel = useAuthorLabel(thread);
  const { customerName, customerPhone, createdAt, body } = thread;
  const isUnread = thread.unreadCount > 0;
  const day = formatDay(createdAt);
  return (
    <SelectableCard
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <View aria-hidden style={styles.avatar}>
        {customerName ? (
          <AppText variant="bodyStrong" color="link" allowFontScaling={false}>
            {getInitials(customerName)}
          </AppText>
        ) : (
          <Icon name="person" color="link" />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
            {customerName ?? formatPhoneNumber(customerPhone, country)}
          </AppText>
          <AppText
            variant={isUnread ? "captionStrong" : "caption"}
            color={isUnread ? "link" : "muted"}
          >
            {day === "Today" ? formatTime(createdAt) : day}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? "detailStrong" : "detail"}
            color={isUnread ? "text" : "muted"}
            numberOfLines={2}
            style={styles.text}
          >
            {authorLabel ? `${authorLabel}: ${body}` : body}
          </AppText>
          <ThreadBadge thread={thread} />
        </View>
      </View>
    </SelectableCard>
  );
}

function ThreadBadge({ thread }: { thread: SmsThreadSummary }) {
  const styles = useStyles();
  if (thread.unreadCount > 0) {
    return (
      <View
        role="img"
        aria-label={`${thread.unreadCount} unread`}
        style={styles.unreadCount}
      >
        <AppText variant="captionStrong" color="onBrand" isTabular>
          {thread.unreadCount}
        </AppText>
      </View>
    );
  }
  if (thread.status === "failed") return <Badge tone="danger" label="Failed" />;
  if (thread.status === "queued")
    return <Badge tone="warning" label="Queued" />;
  if (thread.consentChange === "opt_out")
    return <Badge tone="neutral" label="Opted out" />;
  return null;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: 14,
    },
    avatar: {
      width: 44,
      height: 44,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    text: { flex: 1, gap: 2 },
    line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    unreadCount: {
      minWidth: 22,
      alignItems: "center",
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: radii.pill,
      backgroundColor: colors.brand,
    },
  }),
);
