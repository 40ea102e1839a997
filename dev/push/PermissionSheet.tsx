import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import { radii, spacing, typography } from "../../src/theme/tokens";
import type { PushPermission } from "../../src/types/push";
import { SystemSheet } from "../SystemSheet";
import { useSystemColors } from "../useSystemColors";
import type { PermissionRequest, PushOverlayEvents } from "./PushOverlayEvents";

const OPTIONS = [
  { label: "Allow", answer: "granted" },
  { label: "Don’t allow", answer: "denied" },
] as const;

export function PermissionSheet({ events }: { events: PushOverlayEvents }) {
  const colors = useSystemColors();
  const [request, setRequest] = useState<PermissionRequest | null>(null);

  useEffect(() => events.permissionRequests.addListener(setRequest), [events]);

  function submitAnswer(answer: PushPermission | null): void {
    request?.submitAnswer(answer);
    setRequest(null);
  }

  if (!request) return null;
  return (
    <SystemSheet
      title="Allow notifications?"
      subtitle="A release build shows the system’s prompt here."
      onCancel={() => submitAnswer(null)}
    >
      {OPTIONS.map(({ label, answer }) => (
        <Pressable
          key={answer}
          role="button"
          onPress={() => submitAnswer(answer)}
          style={({ pressed }) => [
            styles.option,
            { backgroundColor: pressed ? colors.tint : colors.surface },
          ]}
        >
          <Text style={[typography.bodyStrong, { color: colors.link }]}>
            {label}
          </Text>
        </Pressable>
      ))}
    </SystemSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: "center",
    padding: spacing.lg,
    borderRadius: radii.button,
  },
});
