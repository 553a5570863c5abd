/** Gives an endpoint from contracts/ its route. */
import { hash } from 'node:crypto';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Permission } from '@/domain/access/roles';
import type { Viewer } from '@/domain/records/operation';
import { type AnswerOf, type Endpoint, type InputOf, noInput, splitRoute } from '@contracts/endpoint';
import * as field from '@contracts/fields';
import { parseInput, problemSchema, refusal } from '@contracts/refusal';
import type { Instant } from '@contracts/stored';
import type { Caller } from '../features/accounts/sessions';
import type { Receipt } from '../records/receipts';
import type { Cause } from '../records/writer';
import type { Services } from '../services';
import type { Access } from './access';
import { nothingHere } from './errors';

export interface Call extends Cause {
  request: FastifyRequest;
  reply: FastifyReply;
  now: Instant;
}

export interface PersonCall extends Call {
  caller: Caller;
}

export interface MemberCall extends PersonCall, Viewer {
  permission: Permission;
}

type CallFor<A extends Access> = A extends 'anyone' ? Call : A extends 'person' ? PersonCall : MemberCall;

export type Serve = <E extends Endpoint, A extends Access>(
  endpoint: E,
  access: A,
  handler: (input: InputOf<E>, call: CallFor<A>) => AnswerOf<E> | Promise<AnswerOf<E>>,
) => void;

const KEY_LENGTH = 255;

export function receiptOf(
  request: FastifyRequest,
  action: string,
  input: object,
  userId?: string,
): Receipt | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (!key) return undefined;
  if (key.length > KEY_LENGTH)
    throw refusal('invalid', `An Idempotency-Key has at most ${KEY_LENGTH} characters.`);
  return { key, userId, fingerprint: hash('sha256', JSON.stringify([action, input]), 'base64') };
}

/** The options of a route that answers with something other than JSON: a file or a page. */
export function routeOptions(
  endpoint: Pick<Endpoint, 'route' | 'summary'> & Partial<Endpoint>,
  access: Access,
): { method: string; url: string; config: { access: Access }; schema: object } {
  const { summary, input = noInput, answer, status = 200 } = endpoint;
  const { method, path, params } = splitRoute(endpoint);
  const paramSchemas = params.map((name) => [
    name,
    name === 'id' || name === 'key' ? field.id : field.shortText,
  ]);
  return {
    method,
    url: path,
    config: { access },
    schema: {
      summary,
      tags: [path.split(/[/.]/)[1]],
      security: access === 'anyone' ? [] : [{ session: [] }],
      ...(params.length > 0 && { params: z.object(Object.fromEntries(paramSchemas)) }),
      ...(input !== noInput && { [method === 'GET' ? 'querystring' : 'body']: input }),
      response: { [status]: answer ?? z.unknown(), '4xx': problemSchema },
    },
  };
}

export function router(app: FastifyInstance, { clock }: Pick<Services, 'clock'>): Serve {
  return (endpoint, access, handler) => {
    app.route({
      ...routeOptions(endpoint, access),
      async handler(request, reply) {
        const given =
          endpoint.input === noInput ? {} : endpoint.route.startsWith('GET') ? request.query : request.body;
        const input = { ...(given as object), ...(request.params as object) };
        const caller = access === 'anyone' ? undefined : request.caller;
        const call = {
          request,
          reply: reply.code(endpoint.status ?? 200).header('Cache-Control', 'no-store'),
          now: clock(),
          action: endpoint.route,
          receipt: receiptOf(request, endpoint.route, input, caller?.userId),
          caller,
          ...(caller &&
            access !== 'person' && { actor: caller.member, business: caller.business, permission: access }),
        };
        return handler(input as never, call as never);
      },
    });
  };
}

/** Inputs are checked by the same schemas and code as on a device, so both give the same messages. */
export function validateWithContracts(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients name a content type even when they send no body.
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, {}) : parseJson(request, body, done),
  );
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data) => {
    try {
      return { value: parseInput(schema, data ?? {}) };
    } catch (error) {
      return { error: httpPart === 'params' ? nothingHere() : (error as Error) };
    }
  });
  app.setSerializerCompiler(() => JSON.stringify);
}
