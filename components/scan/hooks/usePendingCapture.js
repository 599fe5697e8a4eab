export function usePendingCapture() {}
