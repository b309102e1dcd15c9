import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { COLOR_SCHEMES, HOUR_CYCLES, TEXT_SIZES, WEEK_STARTS } from '../../../domain/settings';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { OptionRow } from './OptionRow';

const ROWS = [
  { name: 'colorScheme', icon: SunMoon, values: COLOR_SCHEMES },
  { name: 'textSize', icon: ALargeSmall, values: TEXT_SIZES },
  { name: 'hourCycle', icon: Clock, values: HOUR_CYCLES },
  { name: 'weekStart', icon: CalendarRange, values: WEEK_STARTS },
] as const;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useAppState((state) => state.settings);
  const { updateSettings } = useActions();

  return (
    <ListGroup title={t('settings.appearance.title')}>
      {ROWS.map(({ name, icon, values }) => (
        <OptionRow
          key={name}
          title={t(`settings.appearance.${name}`)}
          icon={icon}
          tone="violet"
          options={values.map((value) => ({
            value,
            label: t(`settings.appearance.option.${value}`),
          }))}
          value={settings[name]}
          onChange={(value) => updateSettings({ [name]: value })}
        />
      ))}
    </ListGroup>
  );
}
