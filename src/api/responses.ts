import type { AxiosResponse } from 'axios';
import { z } from 'zod/v3';

import { RequestError, type FailureReason } from '../domain/requestError';
import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type TextResponse = AxiosResponse<string>;

const REASONS_BY_CODE: Record<Schemas['ErrorCode'], FailureReason> = {
  invalid_request: 'unexpected',
  invalid_email: 'invalidEmail',
  wrong_code: 'wrongCode',
  expired_code: 'expiredCode',
  too_many_attempts: 'tooManyAttempts',
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
  unauthorized: 'unauthorized',
  no_backup: 'noBackup',
  invalid_snapshot: 'unexpected',
  backup_too_large: 'backupTooLarge',
  precondition_failed: 'backupChanged',
  older_schema: 'backupRequiresUpdate',
  not_found: 'serverUnavailable',
  method_not_allowed: 'serverUnavailable',
  database_unavailable: 'serverUnavailable',
  internal_error: 'serverUnavailable',
};

const errorSchema = z.object({ code: z.string(), message: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A response without the API's error body comes from a proxy or a captive portal. */
function getProxyFailureReason(status: number): FailureReason {
  if (status === 413) return 'backupTooLarge';
  return status >= 502 && status <= 504 ? 'serverUnavailable' : 'noConnection';
}

export function createResponseError({ status, data, headers }: TextResponse): RequestError {
  const body = errorSchema.safeParse(parseJson(data)).data;
  if (!body) {
    return new RequestError(getProxyFailureReason(status), `Status ${status} without an API body`);
  }
  const reason = REASONS_BY_CODE[body.code as Schemas['ErrorCode']] ?? 'unexpected';
  const retryAfterSeconds = Number(headers['retry-after']) || null;
  return new RequestError(reason, `${body.code}: ${body.message}`, retryAfterSeconds);
}

/** The server sends only whole JSON of the declared shape, so anything else is a network fault. */
export function parseBody<Body>(response: TextResponse, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(parseJson(response.data));
  if (!result.success) {
    throw new RequestError('noConnection', `Response to ${response.config.url} is not an API body`);
  }
  return result.data;
}

/** Drops the weak prefix, which a proxy adds to the responses that it recompresses. */
export function readEtag({ headers, config }: TextResponse): string {
  if (typeof headers.etag !== 'string') {
    throw new RequestError('noConnection', `Response to ${config.url} has no ETag header`);
  }
  return headers.etag.replace(/^W\//, '');
}
