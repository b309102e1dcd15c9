export const onboarding = {
  next: 'Next',
  skip: 'Skip',
  step: 'Step {{step}} of {{total}}',
  doses: {
    title: 'Every dose, one tap',
    message:
      'Medicines and supplements in one list, for you or the whole family. Mark a dose here or straight from its reminder.',
  },
  stock: {
    title: 'Know when to restock',
    message: 'Each dose counts your supply down, and you hear about it before anything runs out.',
  },
  disclaimer: { title: 'Before you start', accept: 'I understand' },
  reminders: {
    title: 'Get reminded on time',
    message:
      'Allow notifications, and your reminders arrive even with the app closed and no connection.',
    allow: 'Allow reminders',
    later: 'Not now',
    privateTitle: 'Private reminders',
    privateDescription: 'Keep item names out of notifications',
  },
  example: {
    firstItem: 'Vitamin D',
    secondItem: 'Omega-3',
    thirdItem: 'Iron syrup',
    category: 'Mum',
  },
} as const;
