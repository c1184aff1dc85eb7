import { useMemo } from 'react';
import { type GestureResponderHandlers, PanResponder } from 'react-native';

const CLAIM_DISTANCE = 12;
const SWIPE_DISTANCE = 48;

/** Sideways swipes only. The calendar's own recogniser also takes drags that should scroll. */
export function useSwipe(onSwipe: (step: 1 | -1) => void): GestureResponderHandlers {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > CLAIM_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => {
          if (Math.abs(dx) > SWIPE_DISTANCE) onSwipe(dx < 0 ? 1 : -1);
        },
      }).panHandlers,
    [onSwipe],
  );
}
