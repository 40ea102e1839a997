import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../theme/createTheme";
import { spacing } from "../theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const MIN_TITLE_WIDTH = 96;
// Adds room for `leading`.
const MIN_CONTENT_WIDTH = 150;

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
  /** Moves a wide `trailing` or `control` under a title that it would squeeze. */
  canWrap?: boolean;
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
  canWrap,
  onPress,
}: Props) {
  const contentStyle = [
    styles.content,
    canWrap && (control ? styles.wideContent : styles.wrappingRow),
  ];
  const content = (
    <>
      {leading}
      <View style={[styles.titles, canWrap && !control && styles.wideTitles]}>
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
    <View style={[styles.row, canWrap && styles.wrappingRow]}>
      {onPress ? (
        <Touchable onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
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
  wrappingRow: {
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    rowGap: 0,
  },
  wideContent: { minWidth: MIN_CONTENT_WIDTH },
  wideTitles: { minWidth: MIN_TITLE_WIDTH },
});
