import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../theme/createTheme";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  maxSubtitleLines?: number;
  leading?: ReactNode;
  /** Part of the row's own touch target. */
  trailing?: ReactNode;
  /** A separate control after the row. */
  control?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  maxSubtitleLines,
  leading,
  trailing,
  control,
  onPress,
}: Props) {
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText variant="bodyMedium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={maxSubtitleLines}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
