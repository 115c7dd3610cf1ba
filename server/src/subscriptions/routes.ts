import { Refusal, type Subscription } from '@voicemail/contract';
import {
  choosePlanBody,
  subscriptionShape,
  updateSubscriptionBody,
} from '@voicemail/contract/shapes';
import { actAs } from '../accounts';
import type { Api, Platform } from '../platform';
import { amendedPlan, chosenPlan, testPurchasesOffRefusal } from './changes';
import { requireOwnMailbox, saveSubscription, type Mailbox } from './mailbox';
import type { Standing } from './periods';
import { presentSubscription } from './present';
import type { SubscriptionRow } from './tables';

const PATH = '/me/company/subscription';
const response = { 200: subscriptionShape };

function requireStanding({ standing }: Mailbox): Standing {
  if (!standing) throw new Refusal('not_found', 'You have no plan yet.');
  return standing;
}

export function registerSubscriptions(api: Api, platform: Platform): void {
  const { testPurchases } = platform.config;

  function change(
    userId: string,
    decide: (mailbox: Mailbox) => SubscriptionRow
  ): Promise<Subscription> {
    return actAs(platform, { userId }, async acting => {
      const mailbox = await requireOwnMailbox(platform, acting.tx, userId);
      return presentSubscription(
        await saveSubscription(acting, mailbox.company, decide(mailbox))
      );
    });
  }

  api.get(
    PATH,
    { schema: { summary: "The company's plan as of now", response } },
    async ({ userId }) =>
      presentSubscription(
        requireStanding(await requireOwnMailbox(platform, platform.db, userId))
      )
  );

  api.post(
    PATH,
    {
      schema: {
        summary: "Make a test purchase, or change plan at the period's end",
        body: choosePlanBody,
        response,
      },
    },
    async ({ userId, body }) => {
      if (!testPurchases) throw testPurchasesOffRefusal();
      return change(userId, mailbox =>
        chosenPlan(mailbox, body.plan, platform.clock.now())
      );
    }
  );

  api.patch(
    PATH,
    {
      schema: {
        summary: 'Cancel, or undo a cancel or a pending change',
        body: updateSubscriptionBody,
        response,
      },
    },
    ({ userId, body }) =>
      change(userId, mailbox =>
        amendedPlan(requireStanding(mailbox), body, testPurchases)
      )
  );
}
