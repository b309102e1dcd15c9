import type { RequestError } from '../domain/requestError';
import { i18n } from './i18n';

function formatWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? i18n.t('account.minutes', { count: minutes })
    : i18n.t('account.hours', { count: Math.ceil(minutes / 60) });
}

export function formatRequestError({ reason, retryAfterSeconds }: RequestError): string {
  return i18n.t(`account.error.${reason}`, { wait: formatWait(retryAfterSeconds ?? 60) });
}
