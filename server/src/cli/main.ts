import { parseArgs } from 'node:util';
import { readConfig } from '../platform/config';
import { serve } from './serve';

const { values } = parseArgs({
  options: { local: { type: 'boolean' }, lan: { type: 'boolean' } },
});
await serve(readConfig(process.env, values));
