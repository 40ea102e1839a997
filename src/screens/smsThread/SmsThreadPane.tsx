import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "../../components/Banner";
import { LoadErrorState } from "../../components/EmptyState";
import { ReadOnlyBanner } from "../../components/ReadOnlyBanner";
import { Skeleton } from "../../components/Skeleton";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useShop } from "../../context/ShopProvider";
import { isSmsEnabled } from "../../domain/sms";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useNextBooking, useSmsThread } from "../../hooks/useSms";
import type { SmsThread } from "../../services/sms/smsThreadService";
import { spacing } from "../../theme/tokens";
import { SmsDisabledBanner } from "../inbox/SmsDisabledBanner";
import { MessageList } from "./MessageList";
import { NextBookingCard } from "./NextBookingCard";
import { ReplyComposer } from "./ReplyComposer";
import { ThreadHeader } from "./ThreadHeader";

interface Props {
  customerPhone: string;
  /** Undefined beside the list. */
  onBack?(): void;
}

export function SmsThreadPane({ customerPhone, onBack }: Props) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const { data: thread, isError, refetch } = useSmsThread(customerPhone);
  const nextBooking = useNextBooking(thread?.customers ?? []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the footer's inset may slide under it.
      keyboardVerticalOffset={spacing.md - paddingBottom}
      style={styles.pane}
    >
      <ThreadHeader
        customerPhone={customerPhone}
        customerName={thread?.customers[0]?.name}
        registration={nextBooking?.registration}
        onBack={onBack}
      />
      {thread ? (
        <>
          {nextBooking && <NextBookingCard occurrence={nextBooking} />}
          <MessageList thread={thread} />
          <View style={[styles.footer, { paddingBottom }]}>
            <ThreadFooter thread={thread} />
          </View>
        </>
      ) : (
        <View style={styles.fallback}>
          {isError ? <LoadErrorState onRetry={refetch} /> : <Skeleton />}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function ThreadFooter({ thread }: { thread: SmsThread }) {
  const shop = useShop();
  const isReadOnly = useIsReadOnly();
  if (thread.isOptedOut) {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Opted out of texts"
        message="They get no reminders or replies until they text START. Call them instead."
      />
    );
  }
  if (isReadOnly) return <ReadOnlyBanner />;
  return isSmsEnabled(shop) ? (
    <ReplyComposer thread={thread} />
  ) : (
    <SmsDisabledBanner />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    pane: { flex: 1, backgroundColor: colors.background },
    fallback: { flex: 1, padding: spacing.lg },
    footer: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
