import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { useFeedback } from "../../context/FeedbackProvider";
import { usePushRegistration, usePushStatus } from "../../context/PushProvider";
import type { NotificationTopic } from "../../domain/notifications";
import {
  useNotificationPromptDismissal,
  useUsefulNotificationTopic,
} from "../../hooks/useNotifications";
import { radii, sizes, spacing } from "../../theme/tokens";

const TEXT_BY_TOPIC: Record<
  NotificationTopic,
  { title: string; message: string }
> = {
  jobAssigned: {
    title: "Know when a job is yours",
    message: "Get a notification as soon as one is assigned to you.",
  },
  jobCompleted: {
    title: "Know when a car is ready",
    message: "Get a notification as soon as a job is completed.",
  },
  smsReceived: {
    title: "Never miss a reply",
    message: "Get a notification when a customer texts or a job is completed.",
  },
};

/** Offers notifications once they are useful. Only "Turn on" opens the system's prompt. */
export function NotificationPrompt() {
  const status = usePushStatus();
  const { isDismissed, dismissPrompt } = useNotificationPromptDismissal();
  if (status !== "undetermined" || isDismissed) return null;
  return <PromptCard onDismiss={dismissPrompt} />;
}

function PromptCard({ onDismiss }: { onDismiss(): Promise<void> }) {
  const styles = useStyles();
  const registration = usePushRegistration();
  const { showError } = useFeedback();
  const topic = useUsefulNotificationTopic();

  async function requestPermission(): Promise<void> {
    await registration.requestPermission();
    // Android's permission is still "undetermined" after a first refusal.
    await onDismiss();
  }

  if (!topic) return null;
  const { title, message } = TEXT_BY_TOPIC[topic];
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.icon}>
          <Icon name="notifications" size={24} color="link" />
        </View>
        <View style={styles.text}>
          <AppText variant="subheading" role="heading">
            {title}
          </AppText>
          <AppText variant="detail" color="muted">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label="Not now"
          onPress={() => onDismiss().catch(showError)}
          style={styles.action}
        />
        <Button
          label="Turn on"
          accessibilityLabel="Turn on notifications"
          onPress={() => requestPermission().catch(showError)}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { marginBottom: spacing.md },
    summary: { flexDirection: "row", gap: spacing.md },
    icon: {
      alignSelf: "flex-start",
      padding: spacing.md,
      borderRadius: radii.button,
      backgroundColor: colors.tint,
    },
    text: { flex: 1, gap: 2 },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    action: { flexGrow: 1, minHeight: sizes.touchTarget },
  }),
);
