import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../../../scripts/support/freePort.js';
import { eventually } from './eventually.js';
import { scratchFolder } from './scratchFolder.js';

/** A throwaway S3-compatible store on loopback, from SeaweedFS's `weed` on the PATH. Answers an empty bucket's settings. */
export async function startSeaweed() {
  const folder = scratchFolder();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'golf',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await freePort();
  }
  const flags = {
    ...ports,
    ip: '127.0.0.1',
    dir: '.',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 20,
    's3.localSocket': 's3.sock',
    'filer.localSocket': 'filer.sock',
  };
  const args = Object.entries(flags).map(([flag, value]) => `-${flag}=${value}`);
  const weed = spawn('weed', ['server', ...args], { cwd: folder, stdio: 'ignore' });
  await once(weed, 'spawn');
  const stop = () => weed.kill('SIGKILL');
  process.prependOnceListener('exit', stop);
  weed.unref();

  const bucket = `http://127.0.0.1:${ports['s3.port']}/media`;
  const admin = new AwsClient({ service: 's3', accessKeyId: accessKey, secretAccessKey: secretKey });
  await eventually(() => admin.fetch(bucket, { method: 'PUT' }));
  // It answers for some seconds before it can store anything.
  await eventually(async () => assert.ok((await admin.fetch(`${bucket}/ready`, { method: 'PUT', body: 'ready' })).ok));
  await admin.fetch(`${bucket}/ready`, { method: 'DELETE' });
  return { S3_URL: bucket, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey };
}
