import { useEffect, useState } from "react";
import { Image, Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { radii, shadows, spacing, typography } from "../../src/theme/tokens";
import { useSystemColors } from "../useSystemColors";
import type { SentNotification } from "./listSentNotifications";
import type { PushOverlayEvents } from "./PushOverlayEvents";

const BANNER_DURATION_MS = 8000;

export function NotificationBanner({ events }: { events: PushOverlayEvents }) {
  const colors = useSystemColors();
  const [notification, setNotification] = useState<SentNotification | null>(
    null,
  );

  useEffect(() => events.banners.addListener(setNotification), [events]);

  useEffect(() => {
    if (!notification) return;
    const timeout = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notification]);

  if (!notification) return null;
  return (
    <Pressable
      role="button"
      onPress={() => {
        setNotification(null);
        events.taps.emitEvent(notification);
      }}
      style={({ pressed }) => [
        styles.banner,
        { backgroundColor: pressed ? colors.border : colors.inset },
      ]}
    >
      <Image source={require("../../assets/favicon.png")} style={styles.icon} />
      <View style={styles.text}>
        <Text
          numberOfLines={1}
          style={[typography.detailStrong, { color: colors.text }]}
        >
          {notification.title}
        </Text>
        <Text
          numberOfLines={2}
          style={[typography.detail, { color: colors.text }]}
        >
          {notification.body}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: spacing.sm + (initialWindowMetrics?.insets.top ?? 0),
    left: spacing.sm,
    right: spacing.sm,
    marginHorizontal: "auto",
    maxWidth: 420,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  icon: { width: 40, height: 40, borderRadius: radii.tile },
  text: { flex: 1 },
});
