import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 5;
// Without a limit, two quick swipes count as a double tap.
const MAX_TAP_DISTANCE = 32;

export interface ZoomProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
}

/** Limits `offset` so that the scaled content still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Zooms by pinch, double tap or `isZoomed`, and pans while it is zoomed. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomProps & { children: ReactNode }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    } else if (scale.get() === 1) {
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  /** Keeps the content at (`x`, `y`) in position while the scale changes by `ratio`. */
  function anchorZoom(x: number, y: number, ratio: number): void {
    "worklet";
    offsetX.set(offsetX.get() * ratio + (x - width / 2) * (1 - ratio));
    offsetY.set(offsetY.get() * ratio + (y - height / 2) * (1 - ratio));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      anchorZoom(focalX, focalY, nextScale / scale.get());
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      if (!isZoomed) anchorZoom(x, y, DEFAULT_ZOOM_SCALE);
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View collapsable={false} style={[styles.viewport, { width, height }]}>
        <Animated.View style={[styles.content, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden" },
  content: { flex: 1 },
});
