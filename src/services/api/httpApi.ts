import axios, { type AxiosRequestConfig } from 'axios';
import * as z from 'zod';
import { type Endpoint, toRequest } from '@contracts/endpoint';
import { mediaEndpoints } from '@contracts/media';
import { problemSchema, Refusal } from '@contracts/refusal';
import { type Api, type CallOptions, Unreachable } from './api';

const CALL_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 600_000;

/** It looks only for the first field, so that an older app takes the answers of a newer server. */
function isAnswerTo({ answer, status: usual }: Endpoint, status: number, data: unknown): boolean {
  if (usual === 204) return status === 204;
  if (status >= 300 || typeof data !== 'object' || data === null) return false;
  const [first] = answer instanceof z.ZodObject ? Object.keys(answer.shape) : [];
  return first in data || answer.safeParse(data).success;
}

export function httpApi(serverUrl: string): Api {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  http.interceptors.request.use((request) => {
    const { token, idempotencyKey } = request as CallOptions;
    if (token) request.headers.Authorization = `Bearer ${token}`;
    if (idempotencyKey) request.headers['Idempotency-Key'] = idempotencyKey;
    return request;
  });

  async function send<T>(endpoint: Endpoint, request: AxiosRequestConfig & CallOptions): Promise<T> {
    const { status, data } = await http.request(request).catch(() => Promise.reject(new Unreachable()));
    if (isAnswerTo(endpoint, status, data)) return data || null;
    const problem = problemSchema.safeParse(data);
    // Anything else came from something in between, such as a Wi-Fi login page.
    throw status >= 400 && problem.success ? new Refusal(status, problem.data) : new Unreachable();
  }

  return {
    call(endpoint, args, options) {
      const { method, url, input } = toRequest(endpoint, args);
      const timeout = options?.timeoutMs ?? CALL_TIMEOUT_MS;
      return send(endpoint, {
        ...options,
        method,
        url,
        timeout,
        [method === 'GET' ? 'params' : 'data']: input,
      });
    },
    async upload(key, file, { onProgress, ...options }) {
      const data = new FormData();
      data.append('file', file as Blob);
      await send(mediaEndpoints.upload, {
        ...options,
        method: 'POST',
        url: '/media',
        params: { key },
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
      });
    },
  };
}
