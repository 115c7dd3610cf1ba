// Usage: npm run phone -- ios|android [options of `expo run`]
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { runOrExit } from './setup/programs.js';
import { installPackages } from './setup/steps.js';
import { xcodeProblem } from './setup/xcode.js';

const [platform, ...options] = process.argv.slice(2);
if (platform !== 'ios' && platform !== 'android') {
  console.error(
    'Name the platform: npm run phone -- ios, or npm run phone -- android'
  );
  process.exit(2);
}

const problem =
  platform === 'ios' &&
  xcodeProblem(
    spawnSync('xcodebuild', ['-version'], { encoding: 'utf8' }).stdout
  );
if (problem) {
  console.error(problem);
  process.exit(1);
}

// To a phone, localhost is the phone.
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
process.env.EXPO_PUBLIC_SERVER_URL ??= `http://${lanAddress ?? 'localhost'}:${process.env.PORT ?? 8080}`;

installPackages();
console.log(
  `The app will use the server at ${process.env.EXPO_PUBLIC_SERVER_URL}. Start it with: npm start -- --lan`
);
runOrExit(['npx', 'expo', `run:${platform}`, '--device', ...options], {
  cwd: 'mobile',
});
