import type { Plan } from '@voicemail/contract';
import fc from 'fast-check';

const DAY_MS = 86_400_000;

/** Spellings in one row are one name. */
const NAMES = [
  ['Leak', ' LEAK '],
  ['Café', 'cafe\u0301'],
  ['New roof', 'new  roof'],
  ...Array.from({ length: 12 }, (_, index) => [`Job ${index}`, `job ${index}`]),
];

const name = fc
  .tuple(fc.nat(NAMES.length - 1), fc.nat(1))
  .map(([row, spelling]) => ({ row, typed: NAMES[row][spelling] }));
const slot = fc.nat(9);
const step = <Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }
) => ({
  weight,
  arbitrary: fc.record(fields).map(values => ({ type, ...(values as Fields) })),
});

export const anyStep = fc.oneof(
  step(5, 'add', { name }),
  step(2, 'rename', { slot, name }),
  step(3, 'move', { slot, position: fc.integer({ min: 1, max: 10 }) }),
  step(1, 'delete', { slot }),
  step(3, 'choose', {
    plan: fc.constantFrom<Plan>('single', 'single', 'tree'),
  }),
  step(4, 'wait', {
    days: fc.constantFrom(3, 20, 33, 59, 87),
    sweep: fc.boolean(),
  })
);

export type Step =
  typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

/** The rules of greetings and plan changes, lived through a day at a time. */
export class LineupModel {
  plan: Plan = 'tree';
  slots: { id: string; row: number }[] = [];
  readonly seen = new Set<string>();
  private pending: Plan | null = null;
  private daysHidden: number | null = null;
  private awaitsUpgrade = false;

  /** The plan must start on a day that every month has. */
  constructor(
    private today: Date,
    private readonly renewalDay = today.getUTCDate()
  ) {}

  add(id: string, row: number): string | number {
    if (this.slots.length >= (this.plan === 'tree' ? 10 : 1)) {
      return this.note(`full on ${this.plan}`, 'plan_limit');
    }
    if (this.slots.some(other => other.row === row))
      return 'duplicate_category';
    this.slots.push({ id, row });
    return 200;
  }

  rename(index: number, row: number): string | number {
    if (this.slots.some((other, at) => at !== index && other.row === row)) {
      return this.note('name taken', 'duplicate_category');
    }
    this.slots[index].row = row;
    return 200;
  }

  move(index: number, position: number): void {
    const [moved] = this.slots.splice(index, 1);
    this.slots.splice(position - 1, 0, moved);
  }

  choose(plan: Plan): void {
    this.pending = plan === this.plan ? null : plan;
    if (plan === 'tree' && this.daysHidden !== null) this.awaitsUpgrade = true;
  }

  wait(days: number): void {
    for (let day = 0; day < days; day++) {
      this.today = new Date(this.today.getTime() + DAY_MS);
      if (this.daysHidden !== null) this.daysHidden += 1;
      const isRenewal = this.today.getUTCDate() === this.renewalDay;
      const isSpared = this.awaitsUpgrade && (!isRenewal || this.pending);
      if ((this.daysHidden ?? 0) >= 90 && !isSpared) {
        if (this.slots.length > 1) this.note('erased');
        this.slots = this.slots.slice(0, 1);
        this.daysHidden = null;
      }
      if (isRenewal) this.renew();
    }
  }

  private renew(): void {
    this.awaitsUpgrade = false;
    if (!this.pending) return;
    if (this.slots.length > 1)
      this.note(this.pending === 'tree' ? 'restored' : 'hidden');
    this.plan = this.pending;
    this.pending = null;
    this.daysHidden = this.plan === 'single' ? 0 : null;
  }

  private note(situation: string, result = situation): string {
    this.seen.add(situation);
    return result;
  }
}
