/** Decides who may call a route, before its body is read. */
import type { FastifyInstance } from 'fastify';
import { type Permission, requirePermission } from '@/domain/access/roles';
import { refusal } from '@contracts/refusal';
import { EPOCH_HEADER } from '@contracts/sync';
import { type Caller, callerFinder, signedOut } from '../features/accounts/sessions';
import type { Services } from '../services';

/** `person` is anyone who is signed in, in a business or not. A permission needs a member who has it. */
export type Access = 'anyone' | 'person' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** On a route for anyone, it is set if the request carries a valid token all the same. */
    caller?: Caller;
  }
}

export function guardRoutes(app: FastifyInstance, { database, clock }: Services): void {
  const findCaller = callerFinder(database.db);
  app.decorateRequest('caller');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not say who may call it.`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (!access) return;
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.caller = await findCaller(token, clock());
    if (access === 'anyone') return;
    if (!request.caller) throw signedOut();
    if (access === 'person') return;
    if (!request.caller.member) throw refusal('forbidden', 'Create a business or join one first.');
    requirePermission(request.caller.member, access);
    const epoch = request.headers[EPOCH_HEADER];
    if (epoch && epoch !== request.caller.epoch) {
      throw refusal('stale_cursor', 'The server has been restored from a backup. Sync again from the start.');
    }
  });
}
