/** A phone has no page to leave, and its call goes on in the background. */
export function useUnloadGuard(_onCall: boolean): void {}
