export const battle = {} as const;
