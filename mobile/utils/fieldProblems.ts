import type { FieldRule } from '@voicemail/contract';

/** A formik `validate` result, from the rules that the server also applies. */
export function fieldProblems<Name extends string>(
  rules: Record<Name, FieldRule>,
  values: Record<NoInfer<Name>, string>
): Partial<Record<Name, string>> {
  const problems: Partial<Record<Name, string>> = {};
  for (const name in rules) {
    const { problem } = rules[name](values[name]);
    if (problem) problems[name] = problem;
  }
  return problems;
}
