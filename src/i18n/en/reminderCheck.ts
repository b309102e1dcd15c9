export const reminderCheck = {
  title: 'Reminder check',
  status: {
    checking: {
      label: 'Checking…',
      title: 'Checking this phone…',
      message: 'This takes a moment.',
    },
    ready: {
      label: 'All set',
      title: 'Reminders are on',
      message: 'This phone lets Dosekeep remind you on time.',
    },
    blocked: {
      label: 'Off',
      title: 'Reminders are off',
      message: 'You won’t be reminded until the setting below is turned on.',
    },
    inexact: {
      label: 'May be late',
      title: 'Reminders may be late',
      message: 'Without exact alarms, the phone can hold a reminder back to save battery.',
    },
    failed: {
      label: 'Not set',
      title: 'Some reminders aren’t set',
      message: 'The phone didn’t accept them. Your doses and stock are not affected.',
    },
  },
  permissions: {
    title: 'Phone settings',
    on: 'On',
    off: 'Off',
    notifications: {
      title: 'Notifications',
      description: 'Lets Dosekeep notify you',
      fix: 'Allow notifications',
    },
    channel: {
      title: 'Dose reminders',
      description: 'Their own notification category',
      fix: 'Turn on dose reminders',
    },
    exactAlarms: {
      title: 'Exact alarms',
      description: 'Keeps reminders on the minute',
      fix: 'Allow exact alarms',
    },
  },
  coverage: {
    title: 'Coming up',
    next: 'Next reminder',
    dateTime: '{{date}}, {{time}}',
    until: 'Reminders are set until {{date}}, {{time}}',
    untilDescription: 'Opening Dosekeep sets the next ones.',
    none: 'No reminders coming up',
    noneDescription: 'They appear here once an item has a dose ahead and its reminders are on.',
  },
  test: {
    send: 'Send a test reminder',
    sent: 'Coming in {{count}} seconds. Try locking your phone.',
    helpTitle: 'Test didn’t arrive?',
    help: 'Check that Do Not Disturb, Focus and battery saving let Dosekeep through, and that the volume is up.',
  },
} as const;
