export const dose = {} as const;
