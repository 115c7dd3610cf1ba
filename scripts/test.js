import { runOrExit } from './setup/programs.js';
import { installChromium, prepareToRun } from './setup/steps.js';

const STAGES = [
  'npm run lint',
  'npm run types',
  'npx vitest run',
  'npm test --workspace mobile',
  'npx playwright test --project core',
];

prepareToRun();
installChromium();
for (const stage of STAGES) runOrExit(stage.split(' '));
