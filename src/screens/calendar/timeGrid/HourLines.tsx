import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { createStylesHook } from "../../../context/BrandThemeProvider";
import { useCalendarFormatters } from "../../../hooks/useCalendarFormatters";
import { GUTTER_WIDTH, HOUR_HEIGHT } from "./gridGeometry";

const HOURS = Array.from({ length: 24 }, (_, index) => index + 1);
const LABEL_HEIGHT = 16;

export const HourLines = memo(function HourLines() {
  const styles = useStyles();
  const { formatHour } = useCalendarFormatters();
  return HOURS.map((hour) => (
    <View
      key={hour}
      aria-hidden
      style={[styles.row, { top: hour * HOUR_HEIGHT - LABEL_HEIGHT / 2 }]}
    >
      <AppText
        color="muted"
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {formatHour(hour * 60)}
      </AppText>
      <View style={styles.line} />
    </View>
  ));
});

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: {
      position: "absolute",
      left: 0,
      right: 0,
      flexDirection: "row",
      alignItems: "center",
    },
    label: {
      width: GUTTER_WIDTH,
      paddingRight: 6,
      fontSize: 11,
      lineHeight: LABEL_HEIGHT,
      textAlign: "right",
    },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
  }),
);
