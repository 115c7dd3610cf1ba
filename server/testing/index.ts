export { spawnServer, type SpawnedServer } from './spawnServer';
export { startTestServer, type TestServer } from './startTestServer';
export { DAY_MS } from './testClock';
