import { type ReactNode, useEffect } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { createStylesHook } from "../../context/BrandThemeProvider";
import { PaywallOutlet } from "../../context/PaywallProvider";
import { useWindowInsets } from "../../context/WindowInsetsProvider";
import { radii, sizes, spacing } from "../../theme/tokens";
import { AppModal } from "../AppModal";
import { AppText } from "../AppText";
import { CloseButton } from "../CloseButton";
import { FooterRow } from "../FooterButton";
import { SheetContent } from "./SheetContent";

const OPEN_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSE_ANIMATION = { duration: 180 };
const DISMISS_DRAG_DISTANCE = 90;

interface Props {
  title: string;
  /** Omit it for a sheet that needs an answer. */
  onClose?: () => void;
  /** A control before the close button. */
  headerAction?: ReactNode;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for rows, which bring their own padding. */
  isPadded?: boolean;
  /** Keeps the sheet tall while a search shortens its content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  headerAction,
  footer,
  isPadded = true,
  isFullHeight,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useWindowInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - offset.get() / windowHeight,
  }));
  const paddingBottom = Math.max(insets.bottom, spacing.lg);
  const containerPadding = {
    paddingTop: insets.top + spacing.lg,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  useEffect(() => {
    offset.set(withTiming(0, OPEN_ANIMATION));
  }, [offset]);

  function dismissSheet(): void {
    if (!onClose) return;
    offset.set(
      withTiming(windowHeight, CLOSE_ANIMATION, (isFinished) => {
        // A second tap cancels the first animation, which also runs this callback.
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .activeOffsetY(spacing.sm)
    .onChange(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(dismissSheet);
      else offset.set(withTiming(0, CLOSE_ANIMATION));
    });

  return (
    <AppModal title={title} onRequestClose={dismissSheet}>
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismissSheet}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.md - paddingBottom}
        style={[styles.container, containerPadding]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { paddingBottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText variant="heading" role="heading" style={styles.fill}>
                  {title}
                </AppText>
                {headerAction}
                {onClose && <CloseButton onPress={dismissSheet} />}
              </View>
            </View>
          </GestureDetector>
          <SheetContent isPadded={isPadded}>{children}</SheetContent>
          {footer && <FooterRow style={styles.footer}>{footer}</FooterRow>}
        </Animated.View>
      </KeyboardAvoidingView>
      <PaywallOutlet />
    </AppModal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    backdrop: {
      position: "absolute",
      inset: 0,
      backgroundColor: colors.backdrop,
    },
    container: {
      flex: 1,
      alignItems: "center",
      justifyContent: "flex-end",
      pointerEvents: "box-none",
    },
    panel: {
      width: "100%",
      maxWidth: sizes.maxContentWidth,
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handle: {
      width: 40,
      height: 5,
      alignSelf: "center",
      marginTop: 10,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    header: {
      minHeight: 56,
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  }),
);
