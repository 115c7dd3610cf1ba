import { AwsClient } from 'aws4fetch';
import pg from 'pg';
import type { Cluster } from './backing';
import type { Env } from './command';

const DUPLICATE_DATABASE = '42P04';

async function createDatabase(adminUrl: string, name: string) {
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  try {
    await admin.query(`CREATE DATABASE ${name}`);
  } catch (error: any) {
    if (error.code !== DUPLICATE_DATABASE) throw error;
  } finally {
    await admin.end();
  }
  return { DATABASE_URL: new URL(`/${name}`, adminUrl).href };
}

async function createBucket(cluster: Cluster, name: string) {
  const env = {
    S3_ENDPOINT: cluster.TEST_S3_ENDPOINT!,
    S3_ACCESS_KEY_ID: cluster.TEST_S3_ACCESS_KEY_ID!,
    S3_SECRET_ACCESS_KEY: cluster.TEST_S3_SECRET_ACCESS_KEY!,
    S3_BUCKET: name,
  };
  const response = await new AwsClient({
    accessKeyId: env.S3_ACCESS_KEY_ID,
    secretAccessKey: env.S3_SECRET_ACCESS_KEY,
    service: 's3',
    retries: 0,
  }).fetch(`${env.S3_ENDPOINT}/${name}`, { method: 'PUT' });
  const answer = await response.text();
  if (!response.ok && response.status !== 409) throw new Error(answer);
  return env;
}

export async function provision(cluster: Cluster, name: string): Promise<Env> {
  return {
    ...(await createDatabase(cluster.TEST_DATABASE_URL!, name)),
    ...(cluster.TEST_S3_ENDPOINT && (await createBucket(cluster, name))),
  };
}
