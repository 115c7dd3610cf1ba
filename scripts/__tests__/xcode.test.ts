import { expect, test } from 'vitest';
import { xcodeProblem } from '../setup/xcode.js';

test('Xcode 26 will do, and any other answer says what to use', () => {
  expect(xcodeProblem('Xcode 26.4\nBuild version 17E1')).toBeUndefined();
  expect(xcodeProblem('Xcode 27.0\nBuild version 18A1')).toMatch(
    /^This is Xcode 27\.0.*Install Xcode 26/
  );
  expect(xcodeProblem(null)).toMatch(/not found.*Install Xcode 26/);
});
