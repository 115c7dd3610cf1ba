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
  'end-now': { type: 'boolean' },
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

/** A pasted link, in any case, stands for its slug. */
function slugOf(company: string): string {
  return (/\/c\/([^/?#]+)/.exec(company)?.[1] ?? company).toLowerCase();
}

function readLastMoment(day: string): string {
  if (!z.iso.date().safeParse(day).success) {
    throw misuse(`--ends takes a date such as 2030-12-31, not "${day}".`);
  }
  const lastMoment = `${day}T23:59:59.999Z`;
  if (new Date(lastMoment) > new Date()) return lastMoment;
  throw misuse(
    `--ends ${day} is in the past. To shut the mailbox, use plan <company> --end-now.`
  );
}

function readPlanOrder(
  operands: string[],
  { ends, 'end-now': endsNow }: { ends?: string; 'end-now'?: boolean }
): Operation {
  const [company, planName, ...extra] = operands;
  if (endsNow) {
    if (!company || planName || ends !== undefined) {
      throw misuse('plan --end-now takes a company alone.');
    }
    return { command: 'end-plan', slug: slugOf(company) };
  }
  if (!company || !planName || extra.length > 0) {
    throw misuse('plan takes a company and a plan.');
  }
  const { data: plan } = planShape.safeParse(planName.toLowerCase());
  if (!plan) throw misuse(`The plan is single or tree, not "${planName}".`);
  const endsAt = ends === undefined ? undefined : readLastMoment(ends);
  return { command: 'plan', slug: slugOf(company), plan, endsAt };
}

export function readArguments(args: string[]): Invocation {
  const { values, positionals } = split(args);
  const [command, ...operands] = positionals;
  if (values.help || command === 'help') return { command: 'help' };
  if (command === 'plan') return readPlanOrder(operands, values);
  for (const option of ['ends', 'end-now']) {
    if (option in values) throw misuse(`--${option} goes with plan.`);
  }
  const onlyOperand = (what: string): string => {
    if (operands[0] && operands.length === 1) return operands[0];
    throw misuse(`${command} takes ${what}.`);
  };
  switch (command) {
    case undefined:
      return { command: 'serve', flags: values };
    case 'backup':
    case 'restore':
      return { command, folder: resolve(onlyOperand('one folder')) };
    case 'suspend':
    case 'unsuspend':
    case 'erase':
      return { command, who: slugOf(onlyOperand("a user's id or a company")) };
    case 'reports':
    case 'companies':
      if (operands.length > 0) throw misuse(`${command} takes nothing more.`);
      return { command };
    default:
      throw misuse(`There is no command "${command}".`);
  }
}
