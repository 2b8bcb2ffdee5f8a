/** Only a browser has a page whose language screen readers need to be told. */
export function usePageLanguage(): void {}
