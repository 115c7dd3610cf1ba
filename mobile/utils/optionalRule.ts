import { type FieldRule, isBlank } from '@voicemail/contract';

/** The same rule for a field that may be left blank, which reads as ''. */
export function optionalRule(rule: FieldRule): FieldRule {
  return typed => (isBlank(typed) ? { value: '' } : rule(typed));
}
