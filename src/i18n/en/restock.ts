export const restock = {} as const;
