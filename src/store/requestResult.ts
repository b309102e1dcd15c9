import { RequestError } from '../domain/requestError';

export type RequestResult<Value = void> =
  { ok: true; value: Value } | { ok: false; error: RequestError };

export async function toRequestResult<Value>(
  request: () => Promise<Value>,
): Promise<RequestResult<Value>> {
  try {
    return { ok: true, value: await request() };
  } catch (error) {
    if (error instanceof RequestError) return { ok: false, error };
    console.error('Request failed unexpectedly', error);
    return { ok: false, error: new RequestError('unexpected', String(error)) };
  }
}
