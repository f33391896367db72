import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Size } from '../../../lib/notices/device/pageSize';
import type { Box } from '../../../lib/notices/strip';

const MOST_ZOOM = 6;
const TAP_ZOOM = 2.5;
const FOCUS_MARGIN = 24;

export interface Zoom {
  by(factor: number): void;
}

interface ZoomableViewProps {
  ref: Ref<Zoom>;
  frame: Size;
  /** The content's size when it just fits the frame. */
  fitted: Size;
  /** The part of the fitted content to open on. */
  focus?: Box;
  /** Drawn this many times larger than it fits, and scaled down, so that zooming in finds detail. */
  oversize: number;
  children: ReactNode;
}

/** Pinch, drag and double-tap over something larger than its frame. Offsets are from the frame's centre. */
export function ZoomableView({
  ref,
  frame,
  fitted,
  focus,
  oversize,
  children,
}: ZoomableViewProps): ReactElement {
  const within = (zoom: number, x: number, y: number): { zoom: number; x: number; y: number } => {
    'worklet';
    const slackX = Math.max(0, (fitted.width * zoom - frame.width) / 2);
    const slackY = Math.max(0, (fitted.height * zoom - frame.height) / 2);
    return { zoom, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };
  const opening = (): ReturnType<typeof within> => {
    if (!focus) return within(1, 0, 0);
    const fits = Math.min(
      (frame.width - FOCUS_MARGIN) / focus.width,
      (frame.height - FOCUS_MARGIN) / focus.height,
    );
    const zoom = clamp(fits, 1, TAP_ZOOM);
    const x = fitted.width / 2 - focus.left - focus.width / 2;
    return within(zoom, x * zoom, (fitted.height / 2 - focus.top - focus.height / 2) * zoom);
  };
  const view = useSharedValue(opening());

  /** Keeps the point under the fingers where it is. */
  const zoomedAt = (factor: number, pointX: number, pointY: number): ReturnType<typeof within> => {
    'worklet';
    const { zoom, x, y } = view.get();
    const next = clamp(zoom * factor, 1, MOST_ZOOM);
    const [atX, atY] = [pointX - frame.width / 2, pointY - frame.height / 2];
    return within(next, atX - ((atX - x) * next) / zoom, atY - ((atY - y) * next) / zoom);
  };
  useImperativeHandle(ref, () => ({
    by: (factor) =>
      view.set(withTiming(zoomedAt(factor, frame.width / 2, frame.height / 2), { duration: 150 })),
  }));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      view.set(zoomedAt(scaleChange, focalX, focalY)),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { zoom, x, y } = view.get();
        view.set(within(zoom, x + changeX, y + changeY));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(({ x, y }) =>
        view.set(withTiming(zoomedAt(view.get().zoom >= TAP_ZOOM - 0.1 ? 0 : TAP_ZOOM, x, y))),
      ),
  );
  const transform = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom / oversize }] };
  });

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={transform}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
