/** Cloud Functions, by the names that they are deployed under. */
export type ServerFunctions = Record<string, (...input: never[]) => unknown>;
