export const components = {
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  clear: 'Clear {{label}}',
  increase: 'Increase {{label}}',
  decrease: 'Decrease {{label}}',
  labelledValue: '{{label}}: {{value}}',
  categoryFilter: { label: 'Filter by category', all: 'All' },
  tab: { Today: 'Today', Items: 'Items', Calendar: 'Calendar', Settings: 'Settings' },
  discardDialog: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  color: {
    violet: 'Violet',
    blue: 'Blue',
    teal: 'Teal',
    rose: 'Rose',
    green: 'Green',
    amber: 'Amber',
    coral: 'Coral',
    slate: 'Slate',
  },
  error: {
    database: {
      title: 'Your data couldn’t be opened',
      message:
        'Nothing has been deleted. Check that the phone has free storage and that Dosekeep is up to date, then try again.',
    },
    render: {
      title: 'Something went wrong',
      message: 'This screen couldn’t be shown. Your saved items and doses are not affected.',
    },
  },
} as const;
