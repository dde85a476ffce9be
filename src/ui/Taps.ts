import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next. Android allows 300 ms between the lift and the second touch. */
export const DOUBLE_TAP = { withinMs: 400, withinDp: 24 };

let last: { x: number; y: number; at: number; control: string | null } | null = null;

/** Says that a control may now stand for something else, or be on its way out, though it is still the same one. */
export function forgetTappedControl(): void {
  if (last) last.control = null;
}

function isStray(event: GestureResponderEvent | undefined, control: string): boolean {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // A key or a screen reader presses no spot.
  if (!event || !x || !y) return false;
  // The event's own time, since a busy thread can take up the second tap much later.
  const at = timestamp ?? event.timeStamp;
  const isSecond =
    last && at - last.at < DOUBLE_TAP.withinMs && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.withinDp;
  if (isSecond && last?.control !== control) return true;
  last = { x, y, at, control };
  return false;
}

/**
 * Wraps a press handler so that a double tap's second half does nothing to whatever took the first one's place.
 * A control that stays, under the same `label`, repeats as fast as it is tapped.
 */
export function useTap(onPress: (() => void) | undefined, label = ''): (event?: GestureResponderEvent) => void {
  const id = useId();
  return (event) => {
    if (!isStray(event, id + label)) onPress?.();
  };
}
