/** Plays scenes through the real API, in order of time, with the server's clock set to each. */
import type { FastifyInstance } from 'fastify';
import { type AnswerOf, type ArgsOf, type Endpoint, toRequest } from '@contracts/endpoint';
import type { Instant } from '@contracts/stored';

export interface Actor {
  call<E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<AnswerOf<E>>;
  upload(bytes: Buffer): Promise<string>;
}

export function actorWith(app: FastifyInstance, token: string): Actor {
  async function send<T>(request: { url: string; [option: string]: unknown }): Promise<T> {
    const response = await app.inject({ ...request, headers: { authorization: `Bearer ${token}` } });
    if (response.statusCode >= 300) throw new Error(`The demo failed at ${request.url}: ${response.body}`);
    return response.json();
  }
  return {
    call(endpoint, args) {
      const { method, url, input } = toRequest(endpoint, args);
      return send({ method, url, [method === 'GET' ? 'query' : 'body']: input });
    },
    async upload(bytes) {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(bytes)]));
      return (await send<{ key: string }>({ method: 'POST', url: '/media', body })).key;
    },
  };
}

export interface Stage {
  clock(): Instant;
  /** A scene can add later ones. Those that lie in the future are never played. */
  at(when: Instant, scene: () => Promise<unknown>): void;
  play(): Promise<void>;
}

export function createStage(opening: Instant, realClock: () => Instant): Stage {
  const scenes: { when: Instant; scene(): Promise<unknown> }[] = [];
  let now: Instant | undefined = opening;
  return {
    clock: () => now ?? realClock(),
    at(when, scene) {
      if (when <= realClock()) scenes.push({ when, scene });
    },
    async play() {
      while (scenes.length > 0) {
        const next = scenes.sort((a, b) => a.when.localeCompare(b.when)).shift()!;
        now = next.when;
        await next.scene();
      }
      now = undefined;
    },
  };
}
