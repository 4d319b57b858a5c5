import type { LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { applyPan, applyScale, NO_ZOOM } from '../zoom';

const DOUBLE_TAP_SCALE = 3;
// Leaves the left edge to the swipe that navigates back on iOS.
const BACK_SWIPE_WIDTH = 24;

/** Pinch, pan and double-tap zoom. `onLayout` belongs on the view that detects `gesture`. */
export function useZoom() {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const size = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(applyScale(zoom.get(), scaleChange, { x: focalX, y: focalY }, size.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .hitSlop({ left: -BACK_SWIPE_WIDTH })
    .onChange(({ changeX, changeY }) => {
      zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, size.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const isZoomed = zoom.get().scale > 1;
      const target = isZoomed
        ? NO_ZOOM
        : applyScale(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size.get());
      zoom.set(withTiming({ ...target }));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap),
    zoomStyle,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => size.set(nativeEvent.layout),
  };
}
