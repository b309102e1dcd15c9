import type { ExportFormat } from '../domain/exportRequest';
import { i18n } from '../i18n/i18n';
import type { Report } from './report';

const EXTENSIONS: Record<ExportFormat, string> = { pdf: 'pdf', excel: 'xlsx' };
const MAX_SUBJECT_LENGTH = 40;

/** Keeps ASCII letters and digits, which every file system, mail client and portal accepts. */
function toSlug(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, MAX_SUBJECT_LENGTH)
    .replace(/^-|-$/g, '');
}

/** Such as `Dosekeep_Mum_2027-01-01_2027-01-30.pdf`, after the only item or a shared category. */
export function formatFileName(
  { items, sharedCategoryNames, range }: Report,
  format: ExportFormat,
): string {
  const subject = items.length === 1 ? items[0]?.name : sharedCategoryNames[0];
  const parts = [i18n.t('common.appName'), toSlug(subject ?? ''), range.from, range.to];
  return `${parts.filter(Boolean).join('_')}.${EXTENSIONS[format]}`;
}
