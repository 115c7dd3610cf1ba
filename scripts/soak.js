import { runOrExit } from './setup/programs.js';
import {
  installChromium,
  installClusterServers,
  installFirefox,
  prepareToRun,
} from './setup/steps.js';

/** @param {string} command @param {Record<string, string>} [env] */
function run(command, env) {
  runOrExit(command.split(' '), { env: { ...process.env, ...env } });
}

prepareToRun();
installChromium();
installFirefox();
installClusterServers();
run('npm run export --workspace mobile', { EXPO_OFFLINE: '1' });
run('npx playwright test --project screens');
run('npx vitest run server', { TEST_CLUSTER: '1' });
run('npx vitest run', { SOAK: '1' });
run('npx playwright test --project soak');
