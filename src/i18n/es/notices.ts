import type { notices as english } from '../en/notices';

export const notices: typeof english = {
  incomingCall: 'Llamada entrante',
  missedCall: (caller) => `Llamada perdida: ${caller}`,
  conference_invited: (when, host) => `${host} te invitó a una reunión: ${when}`,
  conference_changed: (when, host) => `${host} cambió esta reunión: ${when}`,
  conference_cancelled: (when, host) => `${host} canceló esta reunión: ${when}`,
  conference_removed: (when, host) => `${host} te quitó de esta reunión: ${when}`,
  conference_reminder: (when) => `Ya puedes entrar. Empieza el ${when}`,
  system: {
    answer: 'Contestar',
    decline: 'Rechazar',
    channels: {
      calls: 'Llamadas entrantes',
      missedCalls: 'Llamadas perdidas',
      messages: 'Mensajes',
      conferences: 'Reuniones',
      line: 'Conexión permanente',
    },
    standby: {
      line: {
        title: 'Longcord está en marcha',
        body: 'Sigue activo para recibir tus llamadas. Puedes pausar este teléfono en Ajustes.',
      },
      call: { title: 'Llamada en curso', body: 'Toca para volver a la llamada.' },
    },
  },
};
