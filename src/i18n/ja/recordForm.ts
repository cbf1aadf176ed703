export const recordForm = {} as const;
