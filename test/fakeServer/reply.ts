import type { Schemas } from '../../src/api/responses';

export interface Reply {
  status: number;
  body?: string;
  headers?: Record<string, string>;
}

export function replyWithJson(body: unknown, headers?: Reply['headers']): Reply {
  return { status: 200, body: JSON.stringify(body), headers };
}

export function replyWithError(
  status: number,
  code: Schemas['ErrorCode'],
  headers?: Reply['headers'],
): Reply {
  return { ...replyWithJson({ code, message: code }, headers), status };
}
