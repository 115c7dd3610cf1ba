import { type FieldRule, tidyLine } from '@voicemail/contract';

/** The same rule for a field that may be left blank, which reads as ''. */
export function optionalRule(rule: FieldRule): FieldRule {
  return typed => (tidyLine(typed) === '' ? { value: '' } : rule(typed));
}
