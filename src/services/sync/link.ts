/** The API as one signed-in person calls it. It notices the connection and the end of the session. */
import type { StoreApi } from 'zustand';
import type { ConnectionState } from '@/stores/connection';
import { Refusal } from '@contracts/refusal';
import { type Api, type CallOptions, Unreachable } from '../api/api';

export function signedInApi(
  api: Api,
  token: string,
  connection: StoreApi<ConnectionState>,
  onSignedOut: () => void,
): Api {
  async function watched<T>(request: Promise<T>, options?: CallOptions): Promise<T> {
    try {
      const answer = await request;
      connection.setState({ online: true });
      return answer;
    } catch (error) {
      if (!options?.signal?.aborted) connection.setState({ online: !(error instanceof Unreachable) });
      if (error instanceof Refusal && error.status === 401) onSignedOut();
      throw error;
    }
  }
  return {
    call: (endpoint, args, options) => watched(api.call(endpoint, args, { ...options, token }), options),
    upload: (key, file, options) => watched(api.upload(key, file, { ...options, token }), options),
  };
}
