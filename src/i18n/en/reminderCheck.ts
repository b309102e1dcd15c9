export const reminderCheck = {} as const;
