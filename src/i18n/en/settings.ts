export const settings = {
  title: 'Settings',
  reminders: {
    title: 'Reminders',
    private: 'Private reminders',
    privateDescription: 'Notifications hide item names',
    followUp: 'Follow-up',
    followUpDescription: 'A second reminder if a dose is still unmarked',
    followUpOff: 'Off',
    followUpDelay: 'After {{count}} minutes',
  },
  appearance: {
    title: 'Appearance',
    colorScheme: 'Theme',
    textSize: 'Text size',
    hourCycle: 'Time format',
    weekStart: 'Week starts',
    option: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
      standard: 'Standard',
      large: 'Large',
      larger: 'Larger',
      largest: 'Largest',
      '12': '12-hour',
      '24': '24-hour',
      monday: 'Monday',
      sunday: 'Sunday',
      saturday: 'Saturday',
    },
  },
  data: {
    title: 'Your data',
    categories: 'Categories',
    categoriesDescription: 'Group items by person, time or type',
    export: 'Export',
    exportDescription: 'A PDF or Excel file for a clinic visit',
  },
  about: { title: 'About', version: 'Version' },
  disclaimer: {
    title: 'Disclaimer',
    headline: 'A reminder, not medical advice',
    topics: {
      doses: {
        title: 'You set the doses',
        text: 'Dosekeep repeats what you enter. It doesn’t check amounts, interactions or allergies, and “Look up name” only helps with spelling.',
      },
      autoDose: {
        title: 'Auto-dose is not proof',
        text: 'Auto-dose records a dose at its time without knowing whether it was taken. Those records read “auto – not confirmed” until you confirm them.',
      },
      reminders: {
        title: 'A phone can miss a reminder',
        text: 'A flat battery, silent mode or battery saving can delay or hide one. Don’t rely on Dosekeep alone for a dose that must not be missed.',
      },
      emergency: {
        title: 'In an emergency',
        text: 'If someone has taken too much or feels unwell, call your local emergency number or poison centre straight away.',
      },
    },
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your data stays on this phone',
    summary:
      'Unless you back it up or share it. Dosekeep needs no account, and has no ads and no tracking.',
    topics: {
      device: {
        title: 'On this phone',
        text: 'Items, schedules, dose records, stock history, categories and settings are stored here. Reminders are set by the phone itself. Deleting the app deletes all of it. An iPhone’s own iCloud backup can include a copy.',
      },
      backup: {
        title: 'What a backup sends',
        text: 'Linking an account sends your email address. “Back up now” sends one copy of your data to the Dosekeep server, where it replaces the last one. It is not end-to-end encrypted. Deleting the account in Settings deletes the backup too.',
      },
      lookup: {
        title: 'Name lookup',
        text: '“Look up name” sends the text that you search for to the Dosekeep server, without your account. The server doesn’t keep it.',
      },
      export: {
        title: 'Exports',
        text: 'PDF and Excel files are made on this phone and go only where you share them. The latest one stays in the app’s temporary storage until the next export.',
      },
      notifications: {
        title: 'Notifications',
        text: 'A reminder can show an item’s name on your lock screen. Turn on private reminders in Settings to leave names out.',
      },
    },
  },
} as const;
