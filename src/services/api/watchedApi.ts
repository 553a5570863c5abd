import type { Api, CallOptions } from './api';

/** The same API, with options added to every call, and a look at every failure on its way to the caller. */
export function watchedApi(
  api: Api,
  always: CallOptions,
  onFailure: (error: unknown, options: CallOptions) => void,
): Api {
  function watch<T>(
    given: CallOptions | undefined,
    request: (options: CallOptions) => Promise<T>,
  ): Promise<T> {
    const options = { ...always, ...given };
    return request(options).catch((error: unknown) => {
      onFailure(error, options);
      throw error;
    });
  }
  return {
    call: (endpoint, args, given) => watch(given, (options) => api.call(endpoint, args, options)),
    upload: (key, file, given) => watch(given, (options) => api.upload(key, file, options)),
  };
}
