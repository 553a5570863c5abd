import axios, { type AxiosRequestConfig } from 'axios';
import * as z from 'zod';
import { type Endpoint, toRequest } from '@contracts/endpoint';
import { mediaEndpoints, uploadQuery } from '@contracts/media';
import { problemSchema, Refusal } from '@contracts/refusal';
import { EPOCH_HEADER } from '@contracts/sync';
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

function requestFor(
  endpoint: Endpoint,
  args: object,
  { file, onProgress, timeoutMs, ...options }: CallOptions,
): AxiosRequestConfig {
  const { method, url, input } = toRequest(endpoint, args);
  const request = {
    ...options,
    method,
    url,
    timeout: timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS),
  };
  if (!file) return { ...request, [method === 'GET' ? 'params' : 'data']: input };
  const data = new FormData();
  data.append('file', file as Blob);
  return {
    ...request,
    params: input,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}

export function httpApi(serverUrl: string): Api {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  http.interceptors.request.use((request) => {
    const { token, idempotencyKey, epoch } = request as CallOptions;
    if (token) request.headers.Authorization = `Bearer ${token}`;
    if (idempotencyKey) request.headers['Idempotency-Key'] = idempotencyKey;
    if (epoch) request.headers[EPOCH_HEADER] = epoch;
    return request;
  });

  const call: Api['call'] = async (endpoint, args, options = {}) => {
    const { status, data } = await http
      .request(requestFor(endpoint, args, options))
      .catch(() => Promise.reject(new Unreachable()));
    if (isAnswerTo(endpoint, status, data)) return data || null;
    const problem = problemSchema.safeParse(data);
    // Anything else came from something in between, such as a Wi-Fi login page.
    throw status >= 400 && problem.success ? new Refusal(status, problem.data) : new Unreachable();
  };

  return {
    call,
    upload: async (key, file, options) =>
      void (await call({ ...mediaEndpoints.upload, input: uploadQuery }, { key }, { ...options, file })),
  };
}
