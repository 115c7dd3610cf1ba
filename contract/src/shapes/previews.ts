import { z } from 'zod';
import { listingShape } from './companies';

/** What anyone who has a company's link may see without signing in. */
export const companyPreviewShape = listingShape.extend({
  accepting: z.boolean(),
  categories: z.array(z.object({ id: z.string(), name: z.string() })),
});
