/** One S3 bucket in memory: PutObject, GetObject, ListObjectsV2 and DeleteObjects. It checks no signature. */
import { hash } from 'node:crypto';
import Fastify from 'fastify';

const ACCESS_KEY_ID = 'test-key';
/** S3 may list fewer keys than were asked for, and a caller must go on. */
const KEYS_A_PAGE = 3;

const tag = (name, ...content) => `<${name}>${content.flat().join('')}</${name}>`;
const sendXml = (reply, xml) =>
  reply.type('application/xml').send(`<?xml version="1.0" encoding="UTF-8"?>${xml}`);
const refuse = (reply, status, code) => sendXml(reply.code(status), tag('Error', tag('Code', code)));

export async function startBucket() {
  const objects = new Map();
  const app = Fastify({ forceCloseConnections: true, bodyLimit: 2 ** 25 });
  const bucket = {
    objects,
    /** While this is set, writes are denied, as under a policy that allows only reading. */
    readOnly: false,
    close: () => app.close(),
  };

  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.addHook('preHandler', async ({ headers }, reply) => {
    if (!headers.authorization?.startsWith(`AWS4-HMAC-SHA256 Credential=${ACCESS_KEY_ID}/`))
      return refuse(reply, 403, 'AccessDenied');
  });

  app.put('/files/:business/:file', ({ params: { business, file }, body }, reply) => {
    if (bucket.readOnly) return refuse(reply, 403, 'AccessDenied');
    objects.set(`${business}/${file}`, body);
    return reply.header('ETag', `"${hash('md5', body)}"`).send();
  });

  app.get(
    '/files/:business/:file',
    ({ params: { business, file } }, reply) =>
      objects.get(`${business}/${file}`) ?? refuse(reply, 404, 'NoSuchKey'),
  );

  for (const path of ['/files', '/files/']) {
    app.get(path, ({ query: { prefix = '', 'continuation-token': token = '' } }, reply) => {
      const keys = [...objects.keys()].filter((key) => key.startsWith(prefix) && key > atob(token)).sort();
      const page = keys.slice(0, KEYS_A_PAGE);
      const more = keys.length > page.length;
      const contents = page.map((key) =>
        tag('Contents', tag('Key', key), tag('Size', objects.get(key).length)),
      );
      const next = more ? tag('NextContinuationToken', btoa(page.at(-1))) : '';
      return sendXml(reply, tag('ListBucketResult', tag('IsTruncated', more), contents, next));
    });

    // A key that cannot be deleted is named in the answer, whose status is 200 all the same.
    app.post(path, ({ body }, reply) => {
      const results = [...String(body).matchAll(/<Key>(.*?)<\/Key>/g)].map(([named, key]) => {
        if (bucket.readOnly) return tag('Error', named, tag('Code', 'AccessDenied'));
        objects.delete(key);
        return tag('Deleted', named);
      });
      return sendXml(reply, tag('DeleteResult', results));
    });
  }

  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const settings = {
    S3_URL: `${url}/files`,
    S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: 'test-secret',
  };
  return Object.assign(bucket, { settings });
}
