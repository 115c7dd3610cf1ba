import { expect, it } from 'vitest';
import { SETTING_NAMES } from '../../platform/settings';
import { readArguments } from '../arguments';
import { HELP } from '../help';

const read = (line: string) => readArguments(line.split(' '));

it('reads a plan by slug or by pasted link, in any case', () => {
  const order = { command: 'plan', slug: 'ridgeline', plan: 'tree' };
  expect(read('plan ridgeline tree')).toEqual(order);
  expect(
    read('plan https://example.com/c/ridgeline?from=van Tree --ends 2099-02-28')
  ).toEqual({ ...order, endsAt: '2099-02-28T23:59:59.999Z' });
});

it.each([
  ['--locl', "Unknown option '--locl'"],
  ['serve now', 'no command "serve"'],
  ['plan ridgeline', 'a company and a plan'],
  ['plan ridgeline gold', 'single or tree, not "gold"'],
  ['plan ridgeline tree --ends 2030-02-30', '--ends takes a date'],
  ['plan ridgeline tree --ends 2020-01-01', 'in the past'],
  ['plan ridgeline tree --ends 0000-01-01', 'in the past'],
  ['plan ridgeline tree --end-now', 'a company alone'],
  ['suspend', "a user's id or a company"],
  ['reports all', 'nothing more'],
  ['backup', 'one folder'],
  ['restore one two', 'one folder'],
  ['backup here --ends 2030-01-01', '--ends goes with plan'],
])('explains what is wrong with "%s"', (line, problem) => {
  expect(() => read(line)).toThrow(problem);
});

it('has help that names every setting', () => {
  expect(read('backup --help')).toEqual({ command: 'help' });
  expect(SETTING_NAMES.filter(name => !HELP.includes(name))).toEqual([
    'NODE_ENV',
  ]);
});
