import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import type { LocalDate } from "../../domain/localDate";
import type { PeriodPager } from "./usePeriodPager";

interface Props {
  pager: PeriodPager;
  pageWidth: number;
  /** A page that stays mounted at any distance, because it owns the active gesture. */
  pinnedPageIndex?: number;
  renderPage(anchorDate: LocalDate): ReactNode;
}

/** Renders the current page and its neighbours, positioned by the pager. */
export function PeriodPages({
  pager,
  pageWidth,
  pinnedPageIndex = pager.pageIndex,
  renderPage,
}: Props) {
  const { pageIndex } = pager;
  const indexes = [
    ...new Set([pageIndex - 1, pageIndex, pageIndex + 1, pinnedPageIndex]),
  ].sort((first, second) => first - second);
  return (
    <View style={styles.viewport}>
      {indexes.map((index) => (
        <Page
          key={index}
          index={index}
          width={pageWidth}
          position={pager.position}
          isCurrent={index === pageIndex}
        >
          {renderPage(pager.getAnchorDate(index))}
        </Page>
      ))}
    </View>
  );
}

interface PageProps {
  index: number;
  width: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ index, width, position, isCurrent, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
