import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { layoutStyles } from '@/components/Layout';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills the window. Pinching or a double tap zooms around the touch, and dragging pans. */
export function ZoomableView({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  type Zoom = ReturnType<typeof zoom.get>;

  function clampOffset({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under the focal point stationary. */
  function computeZoom(requestedScale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = clamp(requestedScale, 1, MAX_SCALE);
    const growth = scale / current.scale - 1;
    return clampOffset({
      scale,
      x: current.x - (focalX - width / 2 - current.x) * growth,
      y: current.y - (focalY - height / 2 - current.y) * growth,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(computeZoom(zoom.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampOffset({ scale, x: x + changeX, y: y + changeY }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      zoom.set(withTiming(computeZoom(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={layoutStyles.fill}>
        <Animated.View style={[layoutStyles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
