import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { TONES } from "../../components/Badge";
import { TextButton } from "../../components/TextButton";
import { useBrandTheme } from "../../context/BrandThemeProvider";
import { useFeedback } from "../../context/FeedbackProvider";
import { useFormatters, useShop } from "../../context/ShopProvider";
import { isSmsEnabled } from "../../domain/sms";
import { useSmsActions } from "../../hooks/useSms";
import type { WithPendingState } from "../../services/database/expressions";
import { spacing } from "../../theme/tokens";
import type { SmsMessage } from "../../types/api";
import { joinDetails } from "../../utils/formatText";
import { FAILURE_MESSAGES, getStatusLabel } from "./messageStatus";
import { useAuthorLabel } from "./useAuthorLabel";

const COLORS_BY_STATUS = {
  queued: TONES.brand,
  sent: { background: "brand", foreground: "onBrand" },
  failed: TONES.danger,
  received: { background: "surface", foreground: "text" },
} as const;

interface Props {
  message: WithPendingState<SmsMessage>;
  isOptedOut: boolean;
}

export function MessageBubble({ message, isOptedOut }: Props) {
  const shop = useShop();
  const { colors } = useBrandTheme();
  const { formatTime } = useFormatters();
  const { showError } = useFeedback();
  const { retryMessage } = useSmsActions();
  const authorLabel = useAuthorLabel(message);
  const { status, failureReason } = message;
  const { background, foreground } = COLORS_BY_STATUS[status];
  const canRetry =
    status === "failed" &&
    failureReason !== "reminder_outdated" &&
    isSmsEnabled(shop) &&
    !isOptedOut;
  return (
    <View
      style={message.direction === "out" ? styles.outbound : styles.inbound}
    >
      <View style={[styles.bubble, { backgroundColor: colors[background] }]}>
        <AppText selectable color={foreground} style={styles.body}>
          {message.body}
        </AppText>
      </View>
      <AppText variant="caption" color="muted">
        {joinDetails(
          authorLabel,
          formatTime(message.createdAt),
          getStatusLabel(message),
        )}
      </AppText>
      {failureReason && (
        <AppText variant="caption" color="danger" style={styles.failure}>
          {FAILURE_MESSAGES[failureReason]}
        </AppText>
      )}
      {canRetry && (
        <TextButton
          icon="refresh"
          label="Retry"
          onPress={() => retryMessage(message.id).catch(showError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  inbound: { alignItems: "flex-start", paddingRight: "15%" },
  outbound: { alignItems: "flex-end", paddingLeft: "15%" },
  bubble: {
    maxWidth: "100%",
    marginBottom: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
  },
  body: { maxWidth: 440 },
  failure: { textAlign: "right" },
});
