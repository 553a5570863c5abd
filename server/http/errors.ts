/** Turns whatever went wrong into a refusal that is fit to show. No answer holds SQL or a stack. */
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, refusal } from '@contracts/refusal';
import { causeOf } from '../log';

export const nothingHere = (): Refusal => refusal('not_found', 'There is nothing at this address.');

/**
 * PostgreSQL's codes for connections, resources and shutdowns, for a database that is closed, read-only or being
 * replaced, and for a transaction that it gave up; and the system's own errors.
 */
const OUTAGE_CODE = /^(08|28|40|53|57|55000|25006|3D000|25P03|E[A-Z_]+$)/;
/** The driver gives a lost connection no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

function toRefusal({ code = '', statusCode = 500, message }: Partial<FastifyError>): Refusal {
  if (statusCode === 413) return refusal('too_large', 'The request is too large. The limit is 1 MiB.');
  if (statusCode === 415) return refusal('wrong_file_kind', 'Send the body as application/json.');
  if (statusCode < 500)
    return refusal('invalid', 'The request could not be read. Check that it is well formed.');
  if (code.startsWith('22')) return refusal('invalid', 'A value in the request is out of range.');
  if (code === '23505') return refusal('already_exists', 'Someone has just added the same thing.');
  if ((OUTAGE_CODE.test(code) && !code.startsWith('ERR_')) || OUTAGE_MESSAGE.test(message ?? '')) {
    return refusal('unavailable', 'Crewlark is unavailable just now. Try again in a moment.');
  }
  return refusal('server_error', 'Something went wrong on our side. Try again in a moment.');
}

/** What to tell the caller. A fault on our side is logged. */
export function explain(error: Error, request: FastifyRequest): Refusal {
  const cause = causeOf(error);
  const refused = error instanceof Refusal ? error : toRefusal(cause);
  if (refused.status >= 500 && !(cause instanceof Refusal)) {
    request.log.error(`${request.method} ${request.routeOptions.url}: ${cause.stack}`);
  }
  return refused;
}

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { status, problem } = explain(error, request);
  if (problem.retryAfter) reply.header('Retry-After', problem.retryAfter);
  reply.code(status).type('application/json').header('Cache-Control', 'no-store').send(problem);
}

export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(nothingHere(), request, reply));
}
