import { render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from '../DoubleTapGuard';

/** Whether the touch gets through to the controls. */
function touch(timestamp: number, pageY: number, endY = pageY) {
  const { props } = screen.getByTestId('double-tap-guard');
  const at = (y: number) => ({
    nativeEvent: { pageX: 0, pageY: y, timestamp },
  });
  const isTaken = props.onStartShouldSetResponderCapture(at(pageY));
  props.onTouchEnd(at(endY));
  return !isTaken;
}

beforeEach(() => render(<DoubleTapGuard>{null}</DoubleTapGuard>));

test('only the second tap of a double tap is held back', () => {
  expect([touch(0, 100), touch(200, 110), touch(390, 110)]).toEqual([
    true,
    false,
    true,
  ]);
});

test('a later tap, a tap elsewhere and a tap after a swipe all count', () => {
  expect([
    touch(0, 100),
    touch(500, 100),
    touch(600, 300, 100),
    touch(700, 100),
  ]).toEqual([true, true, true, true]);
});
