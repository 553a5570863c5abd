/** The health check, the web app's files and the public pages' files. */
import path from 'node:path';
import files from '@fastify/static';
import { sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { noInput } from '@contracts/endpoint';
import { prepared } from '../../db/database';
import { router } from '../../http/serve';
import type { Feature } from '../../services';

const health = {
  route: 'GET /health',
  summary: 'Answers when the database does',
  input: noInput,
  answer: z.object({ ok: z.boolean() }),
} as const;

const unlisted = { config: { access: 'anyone' }, schema: { hide: true } } as const;

/** Builds put a hash of the content into the name of every file that may be kept for good. */
const HASHED = /[.-]([0-9a-f]{32}|[0-9A-Z]{8})[.@]/;

export const siteFeature: Feature = {
  async routes(app, services) {
    router(app, services)(health, 'anyone', async () => {
      await prepared(services.database.db, sql`select 1`);
      return { ok: true };
    });

    await app.register(files, {
      root: services.buildDir,
      serve: false,
      cacheControl: false,
      preCompressed: true,
      suppressWarning: true,
    });
    const send = (reply: FastifyReply, folder: string, file: string): FastifyReply =>
      reply
        .header('Cache-Control', HASHED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
        .sendFile(file, path.join(services.buildDir, folder));

    type Wildcard = { Params: { '*': string } };
    app.get('/', unlisted, (_request, reply) => reply.redirect('/app'));
    app.get('/app', unlisted, (_request, reply) => send(reply, 'app', 'index.html'));
    // An address without a file's ending is one of the app's screens.
    app.get<Wildcard>('/app/*', unlisted, ({ params: { '*': file } }, reply) =>
      send(reply.header('Service-Worker-Allowed', '/app'), 'app', path.extname(file) ? file : 'index.html'),
    );
    app.get<Wildcard>('/web/*', unlisted, ({ params }, reply) => send(reply, 'web', params['*']));
  },
};
