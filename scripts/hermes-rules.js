const expo = require('eslint-config-expo/flat');

const message = 'Phones lack this: neither Hermes nor React Native has it.';

/** The web's globals that Hermes, React Native or Expo provide as well. */
const onPhones = new Set(
  `AbortController AbortSignal Blob CustomEvent DOMException Event EventTarget FormData Headers Request Response
  TextDecoder TextEncoder URL URLSearchParams WebSocket atob btoa cancelAnimationFrame cancelIdleCallback
  clearInterval clearTimeout fetch performance queueMicrotask requestAnimationFrame requestIdleCallback require
  setInterval setTimeout structuredClone`.split(/\s+/),
);

// Expo's preset declares every browser global.
const missingGlobals = new Set([
  ...expo.filter(({ files }) => !files).flatMap((part) => Object.keys(part.languageOptions?.globals ?? {})),
  'Buffer',
  'FinalizationRegistry',
]);

const missingIntl =
  'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf';
const missingMethods = 'formatRange formatRangeToParts throwIfAborted toSorted';

/** ESLint rules for code that runs on phones. tsconfig.json's `lib` keeps out the built-ins after ES2023. */
module.exports = {
  'no-restricted-globals': [
    'error',
    ...[...missingGlobals].filter((name) => !onPhones.has(name)).map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...missingIntl.split(' ').map((property) => ({ object: 'Intl', property, message })),
    ...missingMethods.split(' ').map((property) => ({ property, message })),
  ],
};
