import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { layout } from '../../styles/layout';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

interface Size {
  width: number;
  height: number;
}

type Transform = { scale: number; x: number; y: number };

/** Limits the offset, so that the image cannot leave the viewport. */
function clampTransform({ scale, x, y }: Transform, viewport: Size): Transform {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale while the image point under `focus` stays where it is. */
function zoomAround(
  current: Transform,
  requestedScale: number,
  focus: { x: number; y: number },
  viewport: Size,
): Transform {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const ratio = scale / current.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return clampTransform(
    {
      scale,
      x: focusX + (current.x - focusX) * ratio,
      y: focusY + (current.y - focusY) * ratio,
    },
    viewport,
  );
}

export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const current = transform.get();
    transform.set(
      zoomAround(
        current,
        current.scale * scaleChange,
        { x: focalX, y: focalY },
        viewport,
      ),
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(
        clampTransform({ scale, x: x + changeX, y: y + changeY }, viewport),
      );
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(event => {
      const current = transform.get();
      transform.set(
        withTiming(
          zoomAround(
            current,
            current.scale > 1 ? 1 : DOUBLE_TAP_SCALE,
            event,
            viewport,
          ),
        ),
      );
    });
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        style={styles.viewport}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => setViewport({ width, height })}>
        <Animated.View style={[layout.fill, animatedStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            accessibilityIgnoresInvertColors
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={layout.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
