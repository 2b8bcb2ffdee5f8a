const en = {
  NSMicrophoneUsageDescription:
    'Longcord uses the microphone during calls, so that the other person hears you.',
  NSCameraUsageDescription: 'Longcord uses the camera to scan the setup code in your welcome message.',
  NSContactsUsageDescription: 'Longcord shows your contacts so that you can pick some to add as clients.',
  NSLocalNetworkUsageDescription: 'At the office, Longcord reaches the phone system over the local network.',
};

const es: typeof en = {
  NSMicrophoneUsageDescription: 'Longcord usa el micrófono en las llamadas para que la otra persona te oiga.',
  NSCameraUsageDescription: 'Longcord usa la cámara para escanear el código de tu mensaje de bienvenida.',
  NSContactsUsageDescription: 'Longcord muestra tus contactos para que elijas cuáles añadir como clientes.',
  NSLocalNetworkUsageDescription: 'En la oficina, Longcord se conecta a la centralita por la red local.',
};

/** What iOS shows when it asks for a permission. */
export const PURPOSE_STRINGS = { en, es };
