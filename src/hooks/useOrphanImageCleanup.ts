export function useOrphanImageCleanup() {}
