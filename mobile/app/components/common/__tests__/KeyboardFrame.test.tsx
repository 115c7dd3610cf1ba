import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardFrame } from '../KeyboardFrame';

const HEIGHT = 844;
const STATUS_BAR = 48;
const HOME_BAR = 24;
const KEYBOARD = 300;

function keyboard(change: 'Show' | 'Hide', screenY: number) {
  const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
  return act(async () =>
    DeviceEventEmitter.emit(name, { endCoordinates: { screenY } })
  );
}

test('makes room for the keyboard, and gives all of it back', async () => {
  render(<KeyboardFrame bottomInset={HOME_BAR}>{null}</KeyboardFrame>);
  fireEvent(screen.root, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: HEIGHT } },
  });

  for (let round = 0; round < 2; round += 1) {
    await keyboard('Show', HEIGHT - KEYBOARD);
    expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });
    // Android gives the height between the bars as the closed keyboard's top.
    await keyboard('Hide', HEIGHT - STATUS_BAR - HOME_BAR);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  }
});
