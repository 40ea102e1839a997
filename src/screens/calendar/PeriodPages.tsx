import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { LocalDate } from "../../domain/localDate";
import type { PeriodPager } from "./usePeriodPager";

interface Props {
  pager: PeriodPager;
  pageWidth: number;
  /** A page that stays mounted at any distance, because it owns the active gesture. */
  pinnedPageIndex?: number;
  /** While `isVisible` is false, the page should load its bookings but not render them. */
  renderPage(anchorDate: LocalDate, isVisible: boolean): ReactNode;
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
          {(isInViewport) =>
            renderPage(
              pager.getAnchorDate(index),
              isInViewport || index === pageIndex || index === pinnedPageIndex,
            )
          }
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
  children(isInViewport: boolean): ReactNode;
}

function Page({ index, width, position, isCurrent, children }: PageProps) {
  // A neighbour mounts after the current page, so that the current page's query runs first.
  const isMounted = useDeferredValue(true, isCurrent);
  const [isInViewport, setIsInViewport] = useState(isCurrent);
  useAnimatedReaction(
    () => Math.abs(index - position.get()) < 1,
    (isOverlapping, wasOverlapping) => {
      if (isOverlapping !== wasOverlapping)
        scheduleOnRN(setIsInViewport, isOverlapping);
    },
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, offsetStyle]}
    >
      {(isCurrent || isMounted) && children(isInViewport)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
});
