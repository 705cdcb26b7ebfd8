import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';

const tagged = (xml, tag) => [...xml.matchAll(new RegExp(`<${tag}>([^<]*)</${tag}>`, 'g'))].map(([, text]) => text);

export function s3Store({ S3_URL, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }) {
  const bucket = S3_URL.replace(/\/$/, '');
  const client = new AwsClient({
    service: 's3',
    region: S3_REGION,
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    retries: 3,
  });

  /** Answers null for a file that is not there. */
  async function request(method, path, options) {
    const response = await client.fetch(`${bucket}/${path}`, { method, ...options }).catch((error) => {
      const reason = error.cause?.code ?? error.message;
      throw new Error(`The media store at S3_URL cannot be reached (${reason}).`, { cause: error });
    });
    if (response.ok) return response;
    const [code] = tagged(await response.text(), 'Code');
    if (response.status === 404 && code !== 'NoSuchBucket') return null;
    throw new Error(`The media store answered ${response.status} ${code ?? response.statusText}.`);
  }

  return {
    async put(key, body) {
      if (!(await request('PUT', key, { body }))) throw new Error('There is no bucket at S3_URL.');
    },
    async get(key, range) {
      const headers = range ? { range: `bytes=${range.start}-${range.end ?? ''}` } : {};
      const response = await request('GET', key, { headers });
      return response && Readable.fromWeb(response.body);
    },
    async size(key) {
      const response = await request('HEAD', key, { headers: { 'accept-encoding': 'identity' } });
      return response && Number(response.headers.get('content-length'));
    },
    async delete(key) {
      await request('DELETE', key);
    },
    async *list() {
      for (let after = '', more = true; more;) {
        const page = await (await request('GET', `?list-type=2&start-after=${encodeURIComponent(after)}`)).text();
        const keys = tagged(page, 'Key');
        yield* keys;
        after = keys.at(-1);
        more = tagged(page, 'IsTruncated')[0] === 'true';
      }
    },
  };
}
