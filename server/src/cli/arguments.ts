import { planShape } from '@voicemail/contract/shapes';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Flags } from '../platform/config';
import { OperatorError } from '../platform/errors';
import type { Operation } from './operations';

export type Invocation =
  { command: 'help' } | { command: 'serve'; flags: Flags } | Operation;

const OPTIONS = {
  help: { type: 'boolean', short: 'h' },
  local: { type: 'boolean' },
  lan: { type: 'boolean' },
  ends: { type: 'string' },
} as const;

function misuse(problem: string): OperatorError {
  return new OperatorError(`${problem}\nSee voicemail --help.`);
}

function split(
  args: string[]
): ReturnType<
  typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>
> {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    // Node goes on to explain how to pass a dash, which is seldom the point.
    throw misuse((error as Error).message.replace(/ To specify .*/s, ''));
  }
}

function readPlanOrder(operands: string[], ends?: string): Operation {
  const [company, planName, ...extra] = operands;
  if (!company || !planName || extra.length > 0) {
    throw misuse('plan takes a company and a plan.');
  }
  const { data: plan } = planShape.safeParse(planName.toLowerCase());
  if (!plan) throw misuse(`The plan is single or tree, not "${planName}".`);
  if (ends !== undefined && !z.iso.date().safeParse(ends).success) {
    throw misuse(`--ends takes a date such as 2030-12-31, not "${ends}".`);
  }
  return {
    command: 'plan',
    slug: /\/c\/([^/?#]+)/.exec(company)?.[1] ?? company,
    plan,
    endsAt: ends && `${ends}T23:59:59.999Z`,
  };
}

export function readArguments(args: string[]): Invocation {
  const { values, positionals } = split(args);
  const [command, ...operands] = positionals;
  if (values.help || command === 'help') return { command: 'help' };
  if (command === 'plan') return readPlanOrder(operands, values.ends);
  if (values.ends !== undefined) throw misuse('--ends goes with plan.');
  if (command === undefined) return { command: 'serve', flags: values };
  if (command !== 'backup' && command !== 'restore') {
    throw misuse(`There is no command "${command}".`);
  }
  const [folder, ...extra] = operands;
  if (!folder || extra.length > 0) throw misuse(`${command} takes one folder.`);
  return { command, folder: resolve(folder) };
}
