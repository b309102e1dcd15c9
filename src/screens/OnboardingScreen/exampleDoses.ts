import type { Dose } from '../../domain/dose';
import { i18n } from '../../i18n/i18n';

const EXAMPLE_DATE = '2027-01-01';

/** The doses that illustrate the pages. They are never stored. */
export function createExampleDoses(): [Dose, Dose, Dose] {
  const { t } = i18n;
  const unmarkedDose: Dose = {
    id: 'first',
    itemId: 'example',
    itemName: t('onboarding.example.firstItem'),
    unit: 'tablet',
    color: 'violet',
    amount: 100,
    localDate: EXAMPLE_DATE,
    timeOfDay: '08:00',
    scheduledAt: 0,
    status: 'unmarked',
    source: null,
    takenDate: null,
    takenTime: null,
    categories: [],
    instruction: null,
    instructionText: null,
    snoozedUntil: null,
    autoBlocked: false,
    isItemDeleted: false,
    isExtra: false,
    isDue: false,
    isMissed: false,
  };
  const intake = {
    status: 'taken',
    source: 'user',
    takenDate: EXAMPLE_DATE,
    takenTime: '08:04',
  } as const;
  return [
    { ...unmarkedDose, ...intake, instruction: 'withFood' },
    {
      ...unmarkedDose,
      ...intake,
      id: 'second',
      itemName: t('onboarding.example.secondItem'),
      unit: 'capsule',
      color: 'teal',
      amount: 200,
    },
    {
      ...unmarkedDose,
      id: 'third',
      itemName: t('onboarding.example.thirdItem'),
      unit: 'ml',
      color: 'rose',
      amount: 250,
      categories: [{ id: 'example', name: t('onboarding.example.category'), color: 'violet' }],
    },
  ];
}
