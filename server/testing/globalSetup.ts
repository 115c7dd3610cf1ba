import { startCluster } from './services';

/** With TEST_CLUSTER=1, every test server runs on PostgreSQL and S3. */
export default async function setUp() {
  if (process.env.TEST_CLUSTER !== '1') return undefined;
  const cluster = await startCluster();
  Object.assign(process.env, cluster.env);
  return cluster.discard;
}
