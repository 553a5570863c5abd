import axios, { type AxiosRequestConfig } from 'axios';
import { toRequest } from '@contracts/endpoint';
import { problemSchema, Refusal } from '@contracts/refusal';
import { type Api, type CallOptions, Unreachable } from './api';

const CALL_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 600_000;

export function httpApi(serverUrl: string): Api {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  http.interceptors.request.use((request) => {
    const { token, idempotencyKey } = request as CallOptions;
    if (token) request.headers.Authorization = `Bearer ${token}`;
    if (idempotencyKey) request.headers['Idempotency-Key'] = idempotencyKey;
    return request;
  });

  async function send<T>(request: AxiosRequestConfig & CallOptions, emptyAnswer = false): Promise<T> {
    const { status, data } = await http.request(request).catch(() => Promise.reject(new Unreachable()));
    if (emptyAnswer && status === 204) return null as T;
    if (!emptyAnswer && status < 300 && typeof data === 'object') return data;
    const problem = problemSchema.safeParse(data);
    // Anything else came from something in between, such as a Wi-Fi login page.
    throw status >= 400 && problem.success ? new Refusal(status, problem.data) : new Unreachable();
  }

  return {
    call(endpoint, args, options) {
      const { method, url, input } = toRequest(endpoint, args);
      const timeout = options?.timeoutMs ?? CALL_TIMEOUT_MS;
      return send(
        { ...options, method, url, timeout, [method === 'GET' ? 'params' : 'data']: input },
        endpoint.status === 204,
      );
    },
    async upload(key, file, { onProgress, ...options }) {
      const data = new FormData();
      data.append('file', file as Blob);
      await send({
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
