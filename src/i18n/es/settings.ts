import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  shortExtension: (extension) => `Ext. ${extension}`,
  version: (version) => `Longcord ${version}`,
  line: {
    conditions: {
      connected: 'Conectado',
      silenced: 'Conectado · No molestar',
      connecting: 'Conectando…',
      retrying: 'Sin línea, reintentando…',
      offline: 'Sin línea',
      paused: 'En pausa',
      refused: 'Sin línea: contraseña rechazada',
      insecure: 'Sin línea: falta el cifrado',
    },
    signInNeeded: 'La sesión de este teléfono ya no es válida.',
    signIn: 'Iniciar sesión',
    pausedNotice: 'Este teléfono está en pausa y no sonará.',
    resume: 'Reanudar',
    insecureNotice:
      'La dirección de la central no está cifrada, así que Longcord no la usará. Avisa a tu administrador.',
  },
  presence: {
    title: 'Mi estado',
    hints: {
      available: 'Para llamadas y chat',
      busy: 'Las llamadas siguen sonando',
      away: 'Las llamadas siguen sonando',
      dnd: 'Las llamadas pasan a perdidas',
    },
  },
  extension: {
    title: 'Mi extensión',
    number: 'Extensión',
    domain: 'Dominio del servidor',
    callerId: 'Identificador de llamada',
  },
  notifications: {
    title: 'Notificaciones',
    toggles: {
      notifyMessages: 'Mensajes',
      notifyMissedCalls: 'Llamadas perdidas',
      notifyConferences: 'Reuniones',
    },
    blocked: 'Longcord no puede mostrar notificaciones, así que no verás nada si la app no está en pantalla.',
  },
  reach: {
    title: 'Cómo me llaman',
    pause: 'Pausar este teléfono',
    pauseHint: 'Deja de hacer y recibir llamadas. Tus otros dispositivos siguen sonando.',
  },
  mobile: {
    title: 'Llamar a mi móvil',
    off: 'Si la app no está localizable: no',
    on: (number) => `Si la app no está localizable: ${number}`,
    body: 'Si Longcord está cerrado o sin internet, la central llama a este número. Pulsa 1 para aceptar la llamada; así tu buzón personal nunca atiende a un cliente.',
    number: 'Número de móvil',
    stop: 'Dejar de llamar a mi móvil',
    invalid: 'Escribe un número completo, con su prefijo.',
    failures: {
      number_not_allowed:
        'Tu empresa no puede llamar a este número. Usa tu propio móvil o fijo, de un país permitido.',
      feature_off: 'Tu empresa ha desactivado esta función.',
      too_many_attempts: 'Demasiados cambios. Inténtalo más tarde.',
      unreachable: 'No hay conexión con el servidor. Revisa tu red e inténtalo de nuevo.',
    },
  },
  appearance: {
    title: 'Apariencia',
    theme: 'Tema',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    language: 'Idioma',
    languages: { system: 'Automático', en: 'English', es: 'Español' },
  },
  notStored: 'El almacenamiento está lleno, así que el cambio no se guardó.',
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar la sesión en este teléfono?',
    body: 'Dejará de sonar y tus datos se borrarán de él. Para volver necesitarás tu contraseña o un código nuevo.',
    unsent: (count) =>
      count === 1
        ? 'Hay 1 elemento sin enviar que se perderá.'
        : `Hay ${count} elementos sin enviar que se perderán.`,
    onCall: 'Tu llamada terminará.',
  },
  lineTest: {
    title: 'Probar mi línea',
    hint: 'Averigua por qué una llamada no suena o no se oye',
    intro:
      'Cinco comprobaciones; la última es una breve llamada de eco. Di unas palabras cuando empiece: deberías oírte.',
    start: 'Empezar la prueba',
    again: 'Repetir',
    share: 'Compartir informe',
    copied: 'Informe copiado. No contiene contraseñas.',
    allWell: 'Tu línea funciona.',
    someFault: 'Hay algo que revisar.',
    checks: {
      microphone: 'Micrófono',
      notifications: 'Notificaciones',
      server: 'Servidor',
      registration: 'Registro',
      echo: 'Llamada de eco',
    },
    verdicts: {
      passed: 'Bien',
      warned: 'Revisar',
      failed: 'Falló',
      skipped: 'Omitida',
      waiting: 'Sin probar',
      running: 'Probando…',
    },
    speak: 'Di unas palabras ahora.',
    findings: {
      microphoneAllowed: 'Longcord puede usar el micrófono.',
      microphoneBlocked: 'Permite el micrófono en los ajustes del dispositivo.',
      notificationsAllowed: 'Las llamadas y los mensajes se muestran aunque la app no esté en pantalla.',
      notificationsBlocked:
        'Permite las notificaciones, o no verás las llamadas si la app no está en pantalla.',
      serverAnswers: 'El servidor responde.',
      serverUnreachable: 'No hay conexión con el servidor. Revisa tu red o prueba con otra.',
      serverRefuses:
        'El servidor no reconoce este teléfono. Inicia sesión de nuevo o habla con tu administrador.',
      connected: 'La central sabe dónde llamarte.',
      silenced: 'Hay conexión, pero No molestar impide que suenen las llamadas. Cambia tu estado en Ajustes.',
      paused: 'Este teléfono está en pausa. Desactívala en Ajustes.',
      offline: 'No hay internet. Activa el wifi o los datos móviles.',
      connecting: 'La central tarda en responder. Repite la prueba o usa otra red.',
      retrying:
        'No hay conexión con la central. Prueba otra red; si tampoco funciona, avisa a tu administrador.',
      refused: 'La central rechaza la contraseña de esta extensión. Inicia sesión con la nueva.',
      insecure:
        'La dirección de la central no está cifrada. Tu administrador debe darle una dirección wss://.',
      echoHeard: 'Tu sonido salió y volvió.',
      echoNeedsLine: 'Necesita una línea conectada. Arregla primero el registro.',
      echoDuringCall: 'No puede hacerse durante una llamada. Repítela después.',
      echoNotAnswered: 'El servicio de eco no contestó. Pide a tu administrador que revise su número.',
      noMediaArrives:
        'La llamada se conectó, pero esta red no deja pasar el sonido. Prueba otra o pide un servidor TURN a tu administrador.',
      microphoneSilent:
        'El micrófono no captó nada. Habla durante la prueba y comprueba que no esté silenciado ni en uso por otra app.',
      echoSilent: 'Tu sonido salió, pero solo volvió silencio. Comparte este informe con tu administrador.',
    },
  },
};
