/** On a phone an attached keyboard reaches the focused field or button by itself, and nothing else. */
export function useHardwareKeys(_onKey: (key: string) => void): void {}
