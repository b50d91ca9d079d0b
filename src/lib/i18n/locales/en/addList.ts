export const addList = { title: "Add a list" } as const
