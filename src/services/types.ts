export type Unsubscribe = () => void

export type PermissionStatus = "undetermined" | "granted" | "denied"
