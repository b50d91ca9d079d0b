export function useWatchSync() {}
