const WITHIN_MS = 400;
const WITHIN_POINTS = 32;

interface TapEvent {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number };
}

let last: { time: number; x: number; y: number; repeatable: boolean } | undefined;

/**
 * Records a tap, and tells whether to ignore it as the second half of a double tap. By then the
 * first tap may have put another control under the finger. It compares the touches' own times, so
 * a slow render between them changes nothing.
 */
export function isSecondTap(event: TapEvent | undefined, repeatable = false): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no position.
  if (!event || (x === 0 && y === 0)) return false;

  const previous = last;
  const isSecond =
    previous !== undefined &&
    event.timeStamp - previous.time < WITHIN_MS &&
    Math.hypot(x - previous.x, y - previous.y) < WITHIN_POINTS &&
    !(repeatable && previous.repeatable);
  last = { time: event.timeStamp, x, y, repeatable };
  return isSecond;
}
