import {
  createContext,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useRef,
} from "react";
import { Keyboard, View, type ViewProps } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

type ScrollToView = (view: View) => void;

export const ScrollToViewContext = createContext<ScrollToView | null>(null);

/** Returns the value of `ScrollToViewContext` for a scroll view and its current offset. */
export function useScrollToView(
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>,
  scrollOffsetRef: RefObject<number>,
): ScrollToView {
  return useCallback(
    (view) => {
      const scrollView = scrollViewRef.current;
      scrollView
        ?.getNativeScrollRef()
        ?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          view.measureInWindow((_viewX, top, _viewWidth, height) => {
            const hiddenHeight = top + height - (viewportTop + viewportHeight);
            if (hiddenHeight <= 0) return;
            const y = scrollOffsetRef.current + hiddenHeight;
            scrollView.scrollTo({ y, animated: false });
          });
        });
    },
    [scrollViewRef, scrollOffsetRef],
  );
}

/**
 * Keeps content that appears under a focused input clear of the footer, for a hardware
 * keyboard. With the software keyboard, `ScreenContent` already leaves that space.
 */
export function ScrollIntoView(viewProps: ViewProps) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current && !Keyboard.isVisible())
      scrollToView?.(viewRef.current);
  }, [scrollToView]);

  return <View ref={viewRef} collapsable={false} {...viewProps} />;
}
