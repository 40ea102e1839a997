import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon, type IconName } from "../../../components/Icon";
import type { BookingColors } from "../../../theme/createBookingColors";
import { fonts, spacing } from "../../../theme/tokens";
import { TileText } from "./TileText";

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 5;
const HORIZONTAL_PADDING = 7;
const COMPACT_HORIZONTAL_PADDING = 2;
const MIN_REGULAR_WIDTH = 76;
const MIN_HORIZONTAL_TEXT_WIDTH = 44;

interface Props {
  title: string;
  subtitle: string | null;
  caption?: string;
  icon?: IconName;
  width: number;
  height: number;
  colors: BookingColors;
}

/** Fills its parent, and shows as many of its lines as `width` and `height` allow. */
export function BookingTile(props: Props) {
  const { title, subtitle, caption, icon, width, height, colors } = props;
  if (width < MIN_HORIZONTAL_TEXT_WIDTH && height > width)
    return <RotatedTile {...props} />;

  const isCompact = width < MIN_REGULAR_WIDTH;
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / LINE_HEIGHT);
  const wrappedLineCount = Math.max(1, lineCount - 2);
  const textWidth =
    width - 2 * (isCompact ? COMPACT_HORIZONTAL_PADDING : HORIZONTAL_PADDING);
  const color = colors.foreground;
  const detailStyle = [
    styles.detail,
    isCompact && styles.compactDetail,
    { color },
  ];
  return (
    <View
      style={[
        styles.tile,
        isCompact && styles.compactTile,
        { backgroundColor: colors.background },
      ]}
    >
      <TileText
        text={title}
        width={textWidth}
        maxLineCount={subtitle ? 1 : wrappedLineCount}
        style={[styles.title, isCompact && styles.compactTitle, { color }]}
      />
      {lineCount > 1 && subtitle ? (
        <TileText
          text={subtitle}
          width={textWidth}
          maxLineCount={wrappedLineCount}
          style={detailStyle}
        />
      ) : null}
      {lineCount > 2 && caption ? (
        <TileText
          text={caption}
          width={textWidth}
          maxLineCount={1}
          style={detailStyle}
        />
      ) : null}
      {icon && lineCount > 2 && (
        <View style={styles.icon}>
          <Icon name={icon} size={13} color="muted" />
        </View>
      )}
    </View>
  );
}

/** Runs the title down a tile that is too narrow for a registration. */
function RotatedTile({ title, height, colors }: Props) {
  return (
    <View style={[styles.rotatedTile, { backgroundColor: colors.background }]}>
      <View
        style={[styles.rotatedLabel, { width: height - 2 * VERTICAL_PADDING }]}
      >
        <AppText
          numberOfLines={1}
          allowFontScaling={false}
          style={[
            styles.title,
            styles.rotatedTitle,
            { color: colors.foreground },
          ]}
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: HORIZONTAL_PADDING,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: spacing.sm,
    overflow: "hidden",
  },
  compactTile: {
    paddingLeft: COMPACT_HORIZONTAL_PADDING + 1,
    paddingRight: COMPACT_HORIZONTAL_PADDING - 1,
    borderRadius: 6,
  },
  title: {
    fontFamily: fonts.condensedBold,
    fontSize: 15,
    lineHeight: 18,
    letterSpacing: 0.5,
  },
  compactTitle: { fontSize: 12, lineHeight: 14, letterSpacing: 0 },
  detail: { fontSize: 12, lineHeight: LINE_HEIGHT },
  compactDetail: { fontSize: 10.5, lineHeight: 14, letterSpacing: -0.35 },
  icon: { position: "absolute", right: spacing.xs, bottom: spacing.xs },
  rotatedTile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 6,
    overflow: "hidden",
  },
  rotatedLabel: { transform: [{ rotate: "90deg" }] },
  rotatedTitle: { fontSize: 13 },
});
