export const settings = {
  title: 'Settings',
  shortExtension: (extension: string): string => `Ext. ${extension}`,
  version: (version: string): string => `Longcord ${version}`,
  line: {
    conditions: {
      connected: 'Connected',
      silenced: 'Connected · Do not disturb',
      connecting: 'Connecting…',
      retrying: 'No line, retrying…',
      offline: 'No line',
      paused: 'Paused',
      refused: 'No line: password refused',
      insecure: 'No line: not encrypted',
    },
    signInNeeded: 'This phone’s sign-in no longer works.',
    signIn: 'Sign in again',
    pausedNotice: 'This phone is paused and will not ring.',
    resume: 'Resume',
    insecureNotice:
      'The phone system’s address is not encrypted, so Longcord will not use it. Tell your administrator.',
  },
  presence: {
    title: 'My presence',
    hints: {
      available: 'Ready for calls and chat',
      busy: 'Calls still ring',
      away: 'Calls still ring',
      dnd: 'Calls go straight to missed',
    },
  },
  extension: {
    title: 'My extension',
    number: 'Extension',
    domain: 'Server domain',
    callerId: 'Caller ID',
  },
  notifications: {
    title: 'Notifications',
    toggles: {
      notifyMessages: 'Messages',
      notifyMissedCalls: 'Missed calls',
      notifyConferences: 'Conferences',
    },
    blocked: 'Notifications are off for Longcord, so nothing shows while the app is not on screen.',
  },
  reach: {
    title: 'Reaching me',
    pause: 'Pause this phone',
    pauseHint: 'It stops making and taking calls. Your other devices still ring.',
  },
  mobile: {
    title: 'Ring my mobile',
    off: 'When the app can’t be reached: off',
    on: (number: string): string => `When the app can’t be reached: ${number}`,
    body: 'When Longcord is closed or has no internet, the phone system rings this number instead. Press 1 to take the call, so that your personal voicemail never answers a client.',
    number: 'Mobile number',
    stop: 'Stop ringing my mobile',
    invalid: 'Enter a full phone number, with its area code.',
    failures: {
      number_not_allowed:
        'Your company can’t ring this number. Use your own mobile or fixed line, in a country that it allows.',
      feature_off: 'Your company has switched this off.',
      too_many_attempts: 'Too many changes. Try again later.',
      unreachable: 'Can’t reach the server. Check your connection and try again.',
    },
  },
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    languages: { system: 'Automatic', en: 'English', es: 'Español' },
  },
  notStored: 'This device’s storage is full, so the change was not saved.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    body: 'It stops ringing, and your data is removed from it. To come back you need your password or a new setup code.',
    unsent: (count: number): string =>
      count === 1
        ? '1 item has not been sent yet and will be lost.'
        : `${count} items have not been sent yet and will be lost.`,
    onCall: 'Your call will end.',
  },
  lineTest: {
    title: 'Test my line',
    hint: 'Find out why a call does not ring or has no sound',
    intro:
      'Five checks, the last a short echo call. Say a few words when it starts: you should hear yourself.',
    start: 'Start test',
    again: 'Test again',
    share: 'Share report',
    copied: 'Report copied. It holds no passwords.',
    allWell: 'Your line works.',
    someFault: 'Something needs your attention.',
    checks: {
      microphone: 'Microphone',
      notifications: 'Notifications',
      server: 'Server',
      registration: 'Registration',
      echo: 'Echo call',
    },
    verdicts: {
      passed: 'OK',
      warned: 'Check',
      failed: 'Failed',
      skipped: 'Skipped',
      waiting: 'Not tested',
      running: 'Testing…',
    },
    speak: 'Say a few words now.',
    findings: {
      microphoneAllowed: 'Longcord may use the microphone.',
      microphoneBlocked: 'Allow the microphone in your device’s settings.',
      notificationsAllowed: 'Calls and messages can show while the app is not on screen.',
      notificationsBlocked: 'Allow notifications, or calls will not show while the app is not on screen.',
      serverAnswers: 'The server answers.',
      serverUnreachable: 'The server can’t be reached. Check your connection, or try another network.',
      serverRefuses: 'The server does not know this phone. Sign in again, or ask your administrator.',
      connected: 'The phone system knows where to ring you.',
      silenced:
        'You are connected, but Do not disturb stops calls from ringing. Change your presence in Settings.',
      paused: 'This phone is paused. Switch that off in Settings.',
      offline: 'There is no internet. Turn on Wi-Fi or mobile data.',
      connecting: 'The phone system is slow to answer. Try again, or try another network.',
      retrying:
        'The phone system can’t be reached. Try another network; if that fails too, tell your administrator.',
      refused: 'The phone system refuses this extension’s password. Sign in again with the new one.',
      insecure:
        'The phone system’s address is not encrypted. Your administrator has to give it a wss:// address.',
      echoHeard: 'Your sound went out, and sound came back.',
      echoNeedsLine: 'It needs a connected line. Mend the registration first.',
      echoDuringCall: 'It can’t run beside a call. Test again afterwards.',
      echoNotAnswered: 'The echo service did not answer. Ask your administrator to check its number.',
      noMediaArrives:
        'The call connected, but this network lets no sound through. Try another, or ask your administrator for a TURN server.',
      microphoneSilent:
        'The microphone picked up nothing. Speak during the test, and check that it is not muted or used by another app.',
      echoSilent:
        'Your sound went out, but only silence came back. Share this report with your administrator.',
    },
  },
};
