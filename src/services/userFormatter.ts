import { resolveRegionalFormat, type Settings } from '../domain/settings';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { Platform } from '../platform/platform';

/** Formats by the phone's region, with the overrides of `settings`. */
export function createUserFormatter(
  platform: Pick<Platform, 'readRegionalFormat'>,
  settings: Settings,
): Formatter {
  return createFormatter(resolveRegionalFormat(platform.readRegionalFormat(), settings));
}
