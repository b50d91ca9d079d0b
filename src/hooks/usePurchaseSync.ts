export function usePurchaseSync() {}
