import axios, { isAxiosError, isCancel, type AxiosProgressEvent } from 'axios';

import { RequestError } from '../domain/requestError';
import type { ApiConfig } from '../platform/platform';
import { createResponseError, type TextResponse } from './responses';
import type { paths } from './schema.generated';

export const IDLE_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: keyof paths;
  expectedStatus: 200 | 204;
  token?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  json?: string;
  signal?: AbortSignal;
  onUploadProgress?(fraction: number): void;
  onDownloadProgress?(receivedLength: number): void;
}

/** In React Native, `loaded` does not advance during a text download on Android. The text does. */
function getReceivedLength({ loaded, event }: AxiosProgressEvent): number {
  const request: XMLHttpRequest | undefined = event?.target;
  return request?.responseText?.length ?? loaded;
}

/**
 * Rejects with a `RequestError` unless the response has `expectedStatus`. axios's own timeout is not
 * used: on Android it limits the total time, which a large backup on a slow network exceeds.
 */
export async function sendRequest(config: ApiConfig, request: ApiRequest): Promise<TextResponse> {
  const { method, path, token, json, signal } = request;
  if (config.baseUrl === null) throw new RequestError('noServerAddress', 'baseUrl is not set');

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    if (!controller.signal.aborted) idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
  }

  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  restartIdleTimer();
  try {
    const response = await axios.request<string>({
      adapter: config.adapter,
      baseURL: config.baseUrl,
      url: path,
      method,
      params: request.query,
      headers: {
        ...request.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(json && { 'Content-Type': 'application/json' }),
      },
      data: json,
      // The default transforms would parse and copy a snapshot of tens of megabytes.
      transformRequest: [],
      transformResponse: [],
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        restartIdleTimer();
        request.onUploadProgress?.(progress);
      },
      onDownloadProgress(event) {
        restartIdleTimer();
        request.onDownloadProgress?.(getReceivedLength(event));
      },
    });
    if (response.status !== request.expectedStatus) throw createResponseError(response);
    return response;
  } catch (error) {
    if (!isAxiosError(error) && !isCancel(error)) throw error;
    const reason = signal?.aborted ? 'cancelled' : 'noConnection';
    throw new RequestError(reason, `${method} ${path} got no response: ${error.message}`);
  } finally {
    // Aborting also keeps axios's last, delayed progress event from starting a new timer.
    abort();
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abort);
  }
}
