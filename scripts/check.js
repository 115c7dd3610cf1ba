import { runOrExit } from './setup/programs.js';
import { installFfmpeg, installPackages } from './setup/steps.js';

const STAGES = ['npm run lint', 'npm run types', 'npx vitest run'];

process.env.QUICK = '1';
installPackages();
installFfmpeg();
for (const stage of STAGES) runOrExit(stage.split(' '));
