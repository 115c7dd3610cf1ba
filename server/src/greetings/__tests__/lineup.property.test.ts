import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Account, Business } from '../../../../testing/scenarios';
import {
  SUBSCRIPTION,
  outcome,
  outcomeOf,
  startProduct,
} from '../../../testing/product';
import { LineupModel, anyStep, type Step } from '../../../testing/lineupModel';

const product = await startProduct({ memoryStorage: true });

async function take(step: Step, holder: Account, model: LineupModel) {
  if (step.type === 'add') {
    const reply = await product.postGreeting(holder, step.name.typed);
    expect(outcomeOf(reply)).toBe(model.add(reply.body.id, step.name.row));
  } else if (step.type === 'choose') {
    await holder.ok('POST', SUBSCRIPTION, { plan: step.plan });
    model.choose(step.plan);
  } else if (step.type === 'wait') {
    product.clock.advanceDays(step.days);
    if (step.sweep) await product.runSweeps();
    model.wait(step.days);
  } else if (model.slots.length > 0) {
    const index = step.slot % model.slots.length;
    const path = `/greetings/${model.slots[index].id}`;
    if (step.type === 'rename') {
      const reply = holder.call('PATCH', path, {
        categoryName: step.name.typed,
      });
      expect(await outcome(reply)).toBe(model.rename(index, step.name.row));
    } else if (step.type === 'move') {
      await holder.ok('PATCH', path, { position: step.position });
      model.move(index, step.position);
    } else {
      await holder.ok('DELETE', path);
      model.slots.splice(index, 1);
    }
  }
}

async function expectAgreement(
  { holder, company }: Business,
  model: LineupModel
) {
  const { items } = await holder.ok('GET', '/greetings');
  const page = await holder.ok('GET', `/companies/${company.slug}`);
  const shown = model.plan === 'tree' ? model.slots : model.slots.slice(0, 1);
  expect(
    items.map(({ id, position, hiddenUntil }) => [
      id,
      position,
      hiddenUntil === null,
    ])
  ).toEqual(
    model.slots.map(({ id }, index) => [id, index + 1, index < shown.length])
  );
  expect(page.plan).toBe(model.plan);
  expect(page.greetings.map(({ id }) => id)).toEqual(shown.map(({ id }) => id));
}

test('greetings keep their rules through edits, plan changes and passing time', async () => {
  const seen = new Set<string>();
  const steps = fc.array(anyStep, { minLength: 30, maxLength: 30 });
  await fc.assert(
    fc.asyncProperty(
      fc.nat(11),
      fc.nat(10),
      steps,
      async (month, filled, taken) => {
        product.clock.set(new Date(Date.UTC(2030, month, 15, 12)));
        const business = await product.openBusiness({ categories: [] });
        const model = new LineupModel(product.clock.now());
        const filling = Array.from({ length: filled }, (_, index): Step => ({
          type: 'add',
          name: { row: index + 3, typed: `Job ${index}` },
        }));
        for (const step of filling) await take(step, business.holder, model);
        for (const step of taken) {
          await take(step, business.holder, model);
          await expectAgreement(business, model);
        }
        for (const situation of model.seen) seen.add(situation);
      }
    ),
    {
      seed: 3,
      numRuns: 10,
      endOnFailure: true,
    }
  );
  expect([...seen].sort()).toEqual([
    'erased',
    'full on single',
    'full on tree',
    'hidden',
    'name taken',
    'restored',
  ]);
});
