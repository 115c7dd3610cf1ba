import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../CrashBoundary';

test('a screen that throws gives way to a message, and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) throw new Error('Broken');
    return <Text>Working</Text>;
  };
  render(
    <CrashBoundary>
      <Fragile />
    </CrashBoundary>
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
