export const dressings = {} as const;
