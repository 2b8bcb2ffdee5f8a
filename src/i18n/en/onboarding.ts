import { agreement } from './agreement';

export const onboarding = {
  tagline: 'Your office extension, anywhere',
  license: {
    title: 'License agreement',
    subtitle: 'Please read it before you start',
    agreement,
    accept: 'Accept',
    decline: 'Decline',
    declined: 'Longcord cannot be used unless you accept the agreement.',
    acceptedOn: (when: string): string => `Accepted: ${when}`,
  },
  setup: {
    title: 'Setup',
    subtitle: 'Use your company’s welcome message',
    scan: 'Scan QR',
    manual: 'Enter manually',
    domain: 'Server domain',
    domainExample: 'pbx.example.com',
    extension: 'Extension number',
    password: 'Password',
    passwordHint: 'The one-time password in your welcome message, or your extension’s own.',
    reveal: 'Show what I typed',
    conceal: 'Hide what I typed',
    submit: 'Submit',
    invalid: {
      domain: 'Enter a domain such as pbx.example.com.',
      extension: 'An extension has 2 to 6 digits.',
      password: 'Enter your password, up to 256 characters.',
    },
    failures: {
      wrong_credentials: 'Wrong domain, extension or password. Check them against your welcome message.',
      already_used: 'This setup code was already used. Ask your administrator for a new one.',
      code_expired: 'This setup code is no longer valid. Ask your administrator for a new one.',
      secret_outdated: 'This extension’s password has to be renewed. Ask your administrator.',
      too_many_attempts: 'Too many wrong tries. Wait 15 minutes, or use your QR code.',
      phone_system_unreachable: 'Your company’s phone system is not answering. Try again in a moment.',
      unreachable: 'Can’t reach the server. Check your connection and try again.',
      storage_full: 'This device’s storage is full. Free some space and try again.',
    },
    linkTitle: (company: string): string => `Set up this phone for ${company}?`,
    linkBody: (name: string, extension: string, domain: string): string =>
      `It will make and take the calls of ${name}, extension ${extension}, at ${domain}. Go on only if that is you.`,
    linkConfirm: 'Set up',
  },
  scanner: {
    hint: 'Hold the QR code from your welcome message inside the frame.',
    notACode: 'Not a setup code',
    failedTitle: 'The camera did not start',
    failedHint: 'Another app may be using it. You can type the details instead.',
    deniedTitle: 'Camera access is off',
    missingTitle: 'No camera found',
    deniedHint:
      'Longcord needs the camera only to read the QR code in your welcome message. You can also type the details.',
  },
  permissions: {
    title: 'Permissions',
    subtitle: 'What Longcord needs to be your phone',
    required: 'Required',
    optional: 'Optional',
    kinds: {
      microphone: { name: 'Microphone', why: 'So that people hear you. It is on only during a call.' },
      notifications: {
        name: 'Notifications',
        why: 'So that calls and messages reach you while the app is not on screen.',
      },
      contacts: {
        name: 'Contacts import',
        why: 'To copy the people you pick from your address book into Clients.',
      },
    },
    states: {
      granted: 'Granted',
      undecided: 'Not asked yet',
      denied: 'Denied',
      unavailable: 'Not on this device',
    },
    allowNamed: (name: string): string => `Allow ${name.toLowerCase()}`,
    continue: 'Continue',
    openSettings: 'Open Settings',
    browserSteps:
      'In a browser, select the icon at the left of the address bar, open the site’s settings and choose Allow.',
  },
  microphoneSheet: {
    title: 'Microphone access is off',
    body: 'Nobody could hear you, so Longcord can’t make or take calls. Turn the microphone back on to continue.',
    emergency: 'Call emergency services',
  },
  newPassword: {
    title: 'Sign in again',
    body: (extension: string): string =>
      `The password stored for extension ${extension} no longer works. Enter the new one, or the one-time password from a new welcome message. Everything on this phone stays.`,
    done: 'You are signed in again.',
  },
  alerts: {
    deviceRevoked: 'Your administrator removed this phone, and its data was erased.',
    alreadySetUp: 'This phone is already set up. Sign out first to use another setup link.',
    choiceNotStored: 'This device’s storage is full, so the change lasts only until the app closes.',
  },
};
