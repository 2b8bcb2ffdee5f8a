const IN_MESSAGES_AND_LICENSES = `bit.ly dev.to docs.expo.dev docs.swmansion.com expo.dev expo.fyi github.com
  inakibaz.me json-schema.org jssip.net naver.github.io react.dev reactnavigation.org redux-toolkit.js.org
  redux.js.org stackoverflow.com www.apache.org www.w3.org`.split(/\s+/);

/** Every host whose address stands in a bundle, and why the app never contacts it. Firebase's own are put together at run time. */
export const KNOWN_HOSTS = [
  ...IN_MESSAGES_AND_LICENSES,
  // The issuer named in Firebase's tokens.
  'securetoken.google.com',
  // Firebase's pop-up sign-in and reCAPTCHA, unused; and Firestore's test image, which public/index.html blocks.
  'apis.google.com',
  'www.google.com',
  // The network probe, which the device adapter turns off.
  'clients3.google.com',
  // The QR decoder's default home. The scanner gives it our own copy.
  'fastly.jsdelivr.net',
  // Expo Go's assets and Expo's push tokens.
  'classic-assets.eascdn.net',
  'exp.host',
];
