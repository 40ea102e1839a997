import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { createStylesHook } from "../../context/BrandThemeProvider";
import { getDayOfMonth, type LocalDate } from "../../domain/localDate";
import { radii } from "../../theme/tokens";
import { MAX_GRID_FONT_SCALE } from "./calendarViewProps";

export const DAY_NUMBER_SIZE = 28;

interface Props {
  date: LocalDate;
  isToday: boolean;
  isMuted?: boolean;
}

export function DayNumber({ date, isToday, isMuted }: Props) {
  const styles = useStyles();
  const color = isMuted ? "muted" : "text";
  return (
    <View style={[styles.circle, isToday && styles.today]}>
      <AppText
        variant={isMuted ? "detail" : "detailStrong"}
        color={isToday ? "onBrand" : color}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    circle: {
      width: DAY_NUMBER_SIZE,
      height: DAY_NUMBER_SIZE,
      alignSelf: "center",
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.pill,
    },
    today: { backgroundColor: colors.brand },
  }),
);
