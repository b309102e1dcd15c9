export const calendar = {
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  export: 'Export records',
  adherence: '{{percent}}% of doses taken',
  noAdherence: 'No doses recorded',
  noDoses: 'No doses on this day',
  empty: {
    title: 'No history yet',
    message: 'Once you add an item, every taken and skipped dose shows up here.',
  },
} as const;
