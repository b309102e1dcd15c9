import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { RequestError } from '../domain/requestError';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { formatRequestError } from '../i18n/requestErrorText';
import { Banner } from './Banner';

export function RequestErrorBanner({ error }: { error: RequestError }): ReactElement {
  const title = formatRequestError(error);
  useAnnouncement(title);
  return (
    <Banner
      tone="danger"
      icon={error.reason === 'noConnection' ? WifiOff : CircleAlert}
      title={title}
    />
  );
}
