import { type ReactNode, useRef } from "react";
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from "react-native";

import { spacing } from "../../theme/tokens";

// Leaves space for the error or hint under a field.
const FOCUSED_INPUT_MARGIN = 32;

interface Props {
  isPadded: boolean;
  children: ReactNode;
}

/** A sheet's scrolling content, which shrinks when the keyboard opens. */
export function SheetContent({ isPadded, children }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  // Android's ScrollView does this natively when its height changes.
  function scrollToFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (Platform.OS !== "ios" || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
        if (minOffset > scrollOffsetRef.current)
          scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={scrollToFocusedInput}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} style={isPadded && styles.padded}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  padded: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.md,
  },
});
