export const agreement = [
  {
    heading: 'What you may do',
    body: 'Longcord’s makers give you a personal, non-exclusive and non-transferable license to run this app on devices that you control, as an extension of your company’s phone system, for as long as your company gives you that extension. You may not sell or rent the app, or use it on an extension that is not yours.',
  },
  {
    heading: 'Emergency calls',
    body: 'Longcord does not replace a mobile or fixed line. It needs internet and cannot tell emergency services where you are. It hands emergency numbers to your phone’s own dialler. On a device without one, the call goes through your company’s phone system, which may give the office’s address: always say where you are.',
  },
  {
    heading: 'Your company runs the service',
    body: 'Your company runs the phone system and the servers behind this app. It decides whom you may call, and may log or record calls under its own policies and the law. Your mobile carrier may charge you for data.',
  },
  {
    heading: 'Your data',
    body: 'Your clients, call history, messages, presence and conferences are stored on this device and in your company’s Firebase project, where its administrators can reach them. Colleagues see your name, extension and presence. Traffic is encrypted between this device and your company’s servers, not from end to end. Longcord’s makers receive none of it.',
  },
  {
    heading: 'Microphone, camera and contacts',
    body: 'The microphone is used only for calls and line tests that you start or answer. The camera only reads a setup code. From your address book, only the people you pick are copied.',
  },
  {
    heading: 'Your part',
    body: 'Keep your password and setup code to yourself, and tell your administrator at once if this device is lost. Do not use the app to break the law, to harass anyone or to pass yourself off as someone else.',
  },
  {
    heading: 'No warranty',
    body: 'The app is provided as it is. As far as the law allows, its makers give no warranty and are not liable for missed or dropped calls, lost data or indirect losses. Nothing here limits rights that the law does not let you give up. Open-source parts keep their own licenses.',
  },
  {
    heading: 'Ending this agreement',
    body: 'You can end it at any time by signing out and removing the app. It also ends when your company withdraws your extension or you break these terms. Your administrator can remove this device, which erases the account’s data from it.',
  },
];
