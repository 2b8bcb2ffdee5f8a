const en = {
  subject: (extension: string, company: string): string => `Set up extension ${extension} at ${company}`,
  greeting: (name: string): string => `Welcome, ${name}`,
  intro: (extension: string): string =>
    `Longcord puts extension ${extension} on your mobile. Clients see your business number, wherever you are.`,
  scanTitle: 'Scan to set up',
  scanHint: 'Open Longcord, choose Scan QR and point the camera here.',
  picture: 'Your setup QR code',
  openTitle: 'Reading this on the phone itself?',
  openApp: 'Open in Longcord',
  openWeb: 'Open in the browser',
  manualTitle: 'Or choose Enter manually',
  manualOnlyTitle: 'Open Longcord and choose Enter manually',
  domain: 'Server domain',
  extension: 'Extension number',
  password: 'One-time password',
  validUntil: (time: string): string =>
    `This code sets up one phone, until ${time}. Don’t forward it: whoever uses it gets your calls.`,
  ownPassword: 'The password is your extension’s SIP password. Your administrator can give it to you.',
};

const es: typeof en = {
  subject: (extension, company) => `Configura la extensión ${extension} de ${company}`,
  greeting: (name) => `Hola, ${name}`,
  intro: (extension) =>
    `Longcord lleva la extensión ${extension} a tu móvil. Los clientes ven tu número de empresa, estés donde estés.`,
  scanTitle: 'Escanea para configurar',
  scanHint: 'Abre Longcord, elige Escanear QR y apunta aquí con la cámara.',
  picture: 'Tu código QR de configuración',
  openTitle: '¿Lees esto en el mismo teléfono?',
  openApp: 'Abrir en Longcord',
  openWeb: 'Abrir en el navegador',
  manualTitle: 'O elige Escribir los datos',
  manualOnlyTitle: 'Abre Longcord y elige Escribir los datos',
  domain: 'Dominio del servidor',
  extension: 'Número de extensión',
  password: 'Contraseña de un solo uso',
  validUntil: (time) =>
    `Este código configura un solo teléfono, hasta el ${time}. No lo reenvíes: quien lo use recibirá tus llamadas.`,
  ownPassword: 'La contraseña es la contraseña SIP de tu extensión. Pídesela a tu administrador.',
};

export const WELCOME_WORDS = { en, es };
