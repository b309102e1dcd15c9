export const today = {
  backToToday: 'Back to today',
  progress: {
    count: '{{taken}} of {{total}}',
    shortCount: '{{taken}}/{{total}}',
    caption: 'taken',
    label: '{{taken}} of {{total}} taken',
  },
  empty: {
    title: 'Add your first item',
    message: 'Add a medicine or supplement. We’ll remind you when to take it and when to buy more.',
    action: 'Add item',
    restore: 'Restore a backup',
  },
  nothingDue: {
    title: 'Nothing due',
    noNextDose: 'No doses are planned.',
    action: 'Show next dose',
  },
  nextDose: 'Next dose: {{date}} at {{time}}, {{name}}',
  allDone: 'All done for today',
  lowStock: {
    title: 'Low stock',
    entry: '{{name}}: {{supply}}',
    items_one: '{{count}} item',
    items_other: '{{count}} items',
    more: '{{count}} more',
  },
  reminders: {
    denied: {
      title: 'Reminders are off',
      message: 'You won’t be reminded until you allow notifications in Settings.',
    },
    undetermined: {
      title: 'Reminders are off',
      message: 'You won’t be reminded until you allow notifications. Tap to allow them.',
    },
    channel: {
      title: 'Dose reminders are blocked',
      message: 'Turn on “Dose reminders” in your phone’s notification settings.',
    },
    inexact: {
      title: 'Reminders may come late',
      message: 'Allow “Alarms & reminders” so that they arrive on the minute.',
    },
    failed: {
      title: 'Some reminders couldn’t be set',
      message: 'Dosekeep will keep trying. Tap to check them.',
    },
  },
} as const;
