import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { AppText } from "../AppText";

const MIN_COLUMN_WIDTH = 140;

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function FieldLayout({ label, hint, error, children }: Props) {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="muted">
        {label}
      </AppText>
      {children}
      {error && <FieldError message={error} />}
      {!error && hint && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  );
}

/** Sets fields side by side, or stacks them where they would be too narrow. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
