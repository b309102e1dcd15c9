export const exportScreen = {} as const;
