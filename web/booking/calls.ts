import type { Problem } from '@contracts/refusal';

/** With neither part, nothing is known: the call may or may not have arrived, and is worth repeating. */
export interface Result<Answer> {
  answer?: Answer;
  problem?: Problem;
}

interface CallOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(share: number): void;
}

/** A slow upload may take any time, as long as it moves. */
const STALLED_MS = 45_000;

/** By XMLHttpRequest, since `fetch` does not tell how far an upload has got. */
export function post<Answer>(
  url: string,
  body: string | FormData,
  { headers = {}, signal, onProgress }: CallOptions,
): Promise<Result<Answer>> {
  return new Promise((resolve) => {
    const call = new XMLHttpRequest();
    const abort = (): void => call.abort();
    let watch = setTimeout(abort, STALLED_MS);
    signal?.addEventListener('abort', abort);
    call.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(watch);
      watch = setTimeout(abort, STALLED_MS);
      onProgress?.(total && loaded / total);
    };
    call.onloadend = () => {
      clearTimeout(watch);
      const { status, response } = call;
      if (status === 201 && response) resolve({ answer: response });
      else resolve(status < 500 && response?.code ? { problem: response } : {});
    };
    call.open('POST', url);
    call.responseType = 'json';
    for (const [name, value] of Object.entries(headers)) call.setRequestHeader(name, value);
    call.send(body);
  });
}
