import { StyleSheet, useWindowDimensions, View } from "react-native";

import { createStylesHook } from "../context/BrandThemeProvider";
import { radii, spacing } from "../theme/tokens";
import { AppMark } from "./AppMark";
import { AppText } from "./AppText";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";

const MAX_TITLE_WIDTH = 280;
const MAX_MESSAGE_WIDTH = 300;

export interface EmptyStateProps {
  /** Defaults to the app's mark. */
  icon?: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        {icon ? (
          <Icon name={icon} size={52} color="link" />
        ) : (
          <AppMark size={64} color="link" />
        )}
      </View>
      <AppText
        variant="heading"
        role="heading"
        style={[styles.text, { maxWidth: MAX_TITLE_WIDTH * fontScale }]}
      >
        {title}
      </AppText>
      <AppText
        variant="detail"
        color="muted"
        style={[styles.text, { maxWidth: MAX_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function LoadErrorState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This didn’t load"
      message="Your saved work is safe. Try again, or restart the app if it keeps happening."
      action={{ label: "Try again", icon: "refresh", onPress: () => onRetry() }}
    />
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.md,
      padding: spacing.xl,
    },
    circle: {
      width: 120,
      height: 120,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
      backgroundColor: colors.tint,
    },
    text: { textAlign: "center" },
    action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
  }),
);
