/** The app's view of the server. */
import type { AnswerOf, ArgsOf, Endpoint } from '@contracts/endpoint';
import { Refusal } from '@contracts/refusal';

export interface CallOptions {
  token?: string;
  idempotencyKey?: string;
  /** Has the call refused if the server has been restored since this sync epoch. */
  epoch?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sent as the body, in the multipart field `file`. The input then goes in the query. */
  file?: FilePart;
  onProgress?(fraction: number): void;
}

/** A file as FormData takes it: a Blob in a browser, its address on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

/** Each call rejects with a `Refusal` if the server said no, and with `Unreachable` if it did not answer. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, args: ArgsOf<E>, options?: CallOptions): Promise<AnswerOf<E>>;
  upload(key: string, file: FilePart, options: CallOptions): Promise<void>;
}

export class Unreachable extends Error {
  constructor() {
    super('Crewlark could not reach the server. Check your connection and try again.');
  }
}

/** The server has understood and said no, so sending the same again would not help. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);
