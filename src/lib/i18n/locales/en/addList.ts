export const addList = {} as const
