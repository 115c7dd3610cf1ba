import { buildWhatIsStale } from './setup/steps.js';

buildWhatIsStale();
