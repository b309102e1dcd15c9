import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useAppState } from '../../../hooks/useAppStore';
import { useNextDose } from '../useNextDose';

export function AllDoneBanner(): ReactElement {
  const { t } = useTranslation();
  const today = useAppState((state) => state.today);
  const nextDose = useNextDose(today);
  return (
    <Banner
      tone="accent"
      icon={CircleCheck}
      title={t('today.allDone')}
      message={nextDose?.description}
    />
  );
}
