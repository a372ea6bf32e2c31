import { useEffect } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** From the first tap's release to the second's. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  x: number;
  y: number;
  timeMs: number;
}

const useRecentTap = create<Tap | null>(() => null);
let previousTap: Tap | undefined;

/** Records a press. Returns false for the second tap of a double tap. */
export function acceptPress(event?: GestureResponderEvent): boolean {
  // A screen reader's or keyboard's press has no position.
  if (!event?.nativeEvent.pageX) return true;
  const { pageX: x, pageY: y } = event.nativeEvent;
  const isSecondTap =
    previousTap &&
    event.timeStamp - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_RADIUS;
  if (isSecondTap) return false;
  previousTap = { x, y, timeMs: event.timeStamp };
  useRecentTap.setState(previousTap, true);
  return true;
}

/**
 * Briefly covers the position of each press. The first tap may put something
 * there that does not call `acceptPress`, such as a tab or a sheet's backdrop.
 */
export function DoubleTapGuard() {
  const tap = useRecentTap();

  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(
      () => useRecentTap.setState(null, true),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={[
        styles.cover,
        { left: tap.x - DOUBLE_TAP_RADIUS, top: tap.y - DOUBLE_TAP_RADIUS },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
  },
});
