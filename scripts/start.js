import { prepareToRun, serve } from './setup/steps.js';

prepareToRun();
await serve();
