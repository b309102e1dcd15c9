import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import type { LocalDate } from '../../../domain/time';
import { useNextDose } from '../useNextDose';

interface NothingDueProps {
  date: LocalDate;
  onSelectDate(date: LocalDate): void;
}

export function NothingDue({ date, onSelectDate }: NothingDueProps): ReactElement {
  const { t } = useTranslation();
  const nextDose = useNextDose(date);
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('today.nothingDue.title')}
      message={nextDose?.description ?? t('today.nothingDue.noNextDose')}
      action={
        nextDose
          ? {
              label: t('today.nothingDue.action'),
              onPress: () => onSelectDate(nextDose.date),
            }
          : undefined
      }
    />
  );
}
