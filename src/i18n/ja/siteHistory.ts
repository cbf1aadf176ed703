export const siteHistory = {} as const;
