export const onboarding = {
  alerts: {
    deviceRevoked: 'Your administrator removed this phone, and its data was erased.',
    alreadySetUp: 'This phone is already set up. Sign out first to use another setup link.',
    choiceNotStored: 'This device’s storage is full, so the change lasts only until the app closes.',
  },
};
