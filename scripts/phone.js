// Usage: npm run phone -- ios|android [options of `expo run`]
import { networkInterfaces } from 'node:os';
import { runOrExit } from './setup/programs.js';
import { installPackages } from './setup/steps.js';

const [platform, ...options] = process.argv.slice(2);
if (platform !== 'ios' && platform !== 'android') {
  console.error(
    'Name the platform: npm run phone -- ios, or npm run phone -- android'
  );
  process.exit(2);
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
