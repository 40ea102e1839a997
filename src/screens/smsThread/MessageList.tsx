import { useEffect, useRef } from "react";
import { FlatList, Platform, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { EmptyState } from "../../components/EmptyState";
import { ScreenContent } from "../../components/Screen";
import { TextButton } from "../../components/TextButton";
import { useFeedback } from "../../context/FeedbackProvider";
import { useCurrentMember, useFormatters } from "../../context/ShopProvider";
import { useIsReadOnly } from "../../hooks/useIsReadOnly";
import { useSmsActions } from "../../hooks/useSms";
import type { SmsThread } from "../../services/sms/smsThreadService";
import { spacing } from "../../theme/tokens";
import { MessageBubble } from "./MessageBubble";

/** Inverted, so that the latest message stays in view when the keyboard opens. */
export function MessageList({ thread }: { thread: SmsThread }) {
  const { messages } = thread;
  const member = useCurrentMember();
  const { formatDay } = useFormatters();
  const { showError } = useFeedback();
  const { markThreadRead } = useSmsActions();
  const canMarkRead = !useIsReadOnly() && messages.some(({ read }) => !read);
  const listRef = useRef<FlatList>(null);
  const latestOwnMessageId = messages.find(
    ({ createdBy }) => createdBy === member.id,
  )?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestOwnMessageId]);

  if (messages.length === 0) {
    return (
      <ScreenContent>
        <EmptyState
          icon="chatbubble-outline"
          title="No texts yet"
          message="Send the first one below. Say which shop it’s from."
        />
      </ScreenContent>
    );
  }
  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={({ item, index }) => {
        const day = formatDay(item.createdAt);
        const previousMessage = messages[index + 1];
        const isFirstOfDay =
          !previousMessage || formatDay(previousMessage.createdAt) !== day;
        return (
          <View>
            {isFirstOfDay && (
              <AppText variant="caption" color="muted" style={styles.day}>
                {day}
              </AppText>
            )}
            <MessageBubble message={item} isOptedOut={thread.isOptedOut} />
          </View>
        );
      }}
      ListHeaderComponent={
        canMarkRead ? (
          <TextButton
            icon="checkmark-done"
            label="Mark read"
            onPress={() => markThreadRead(thread).catch(showError)}
          />
        ) : null
      }
      // Android ignores "interactive".
      keyboardDismissMode={Platform.OS === "ios" ? "interactive" : "on-drag"}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

const styles = StyleSheet.create({
  messages: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  day: { marginBottom: spacing.sm, textAlign: "center" },
});
