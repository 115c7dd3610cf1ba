import { z } from 'zod';
import type { FieldRule } from '../fields';
import { REFUSALS, type RefusalCode } from '../refusals';
import { isBlank } from '../text';

/** iOS writes UUIDs in capitals, and PostgreSQL reads them back in lower case. */
export const idShape = z.guid().toLowerCase();
export const instantShape = z.iso.datetime();
export const idParams = z.object({ id: idShape });
export const pageQuery = z.object({ cursor: z.string().max(2000).optional() });

export const refusalShape = z.object({
  code: z.enum(Object.keys(REFUSALS) as [RefusalCode, ...RefusalCode[]]),
  message: z.string(),
});

/** The 202 reply to a call whose video is not ready yet. */
export const waitingShape = z.object({ waitingFor: z.string() });

export function pageShape<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

function applyRule(
  rule: FieldRule,
  typed: string,
  context: z.RefinementCtx
): string {
  const { value, problem } = rule(typed);
  if (problem === undefined) return value;
  context.addIssue({ code: 'custom', message: problem });
  return z.NEVER;
}

export function field(rule: FieldRule): z.ZodType<string, string> {
  return z.string().transform((typed, ctx) => applyRule(rule, typed, ctx));
}

/** Null or blank text clears the field. */
export function clearableField(
  rule: FieldRule
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((typed, ctx) =>
      typed === null || isBlank(typed) ? null : applyRule(rule, typed, ctx)
    );
}
