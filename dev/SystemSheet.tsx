import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { fonts } from "../src/theme/tokens";
import { SystemOverlay } from "./SystemOverlay";
import { useSystemColors } from "./useSystemColors";

interface SystemSheetProps {
  title: string;
  subtitle: string;
  onCancel(): void;
  children: ReactNode;
}

/** The frame of a stand-in for a sheet that the operating system would show. */
export function SystemSheet({
  title,
  subtitle,
  onCancel,
  children,
}: SystemSheetProps) {
  const colors = useSystemColors();
  return (
    <SystemOverlay onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onCancel}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <Text
                role="heading"
                style={[styles.title, { color: colors.text }]}
              >
                {title}
              </Text>
              <Text style={[styles.subtitle, { color: colors.muted }]}>
                {subtitle}
              </Text>
            </View>
            <Pressable
              role="button"
              aria-label="Cancel"
              onPress={onCancel}
              style={({ pressed }) => [
                styles.cancelButton,
                pressed && { backgroundColor: colors.border },
              ]}
            >
              <Ionicons name="close" size={26} color={colors.muted} />
            </Pressable>
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </View>
    </SystemOverlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: "rgba(11, 18, 32, 0.55)" },
  dismissArea: { flex: 1, outlineWidth: 0 },
  sheet: {
    width: "100%",
    maxWidth: 480,
    maxHeight: "90%",
    alignSelf: "center",
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: {
    flexDirection: "row",
    paddingTop: 20,
    paddingLeft: 20,
    paddingRight: 8,
  },
  titles: { flex: 1, gap: 4 },
  title: { fontFamily: fonts.bold, fontSize: 21 },
  subtitle: { fontFamily: fonts.regular, fontSize: 14 },
  cancelButton: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: "center",
    justifyContent: "center",
  },
  content: {
    gap: 16,
    padding: 16,
    paddingBottom: 24 + (initialWindowMetrics?.insets.bottom ?? 0),
  },
});
