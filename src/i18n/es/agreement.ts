import type { agreement as english } from '../en/agreement';

export const agreement: typeof english = [
  {
    heading: 'Lo que puedes hacer',
    body: 'Los creadores de Longcord te conceden una licencia personal, no exclusiva e intransferible para usar esta app en dispositivos que controles, como extensión de la central telefónica de tu empresa, mientras ella te asigne esa extensión. No puedes vender ni alquilar la app, ni usarla con una extensión ajena.',
  },
  {
    heading: 'Llamadas de emergencia',
    body: 'Longcord no sustituye a una línea móvil o fija. Necesita internet y no puede indicar tu ubicación a los servicios de emergencia. Pasa los números de emergencia al marcador de tu teléfono. En un dispositivo sin marcador, la llamada sale por la central de tu empresa, que puede dar la dirección de la oficina: di siempre dónde estás.',
  },
  {
    heading: 'Tu empresa presta el servicio',
    body: 'Tu empresa gestiona la central y los servidores de esta app. Decide a quién puedes llamar y puede registrar o grabar llamadas conforme a sus políticas y a la ley. Tu operador móvil puede cobrarte los datos.',
  },
  {
    heading: 'Tus datos',
    body: 'Tus clientes, llamadas, mensajes, estado y reuniones se guardan en este dispositivo y en el proyecto de Firebase de tu empresa, al que pueden acceder sus administradores. Tus colegas ven tu nombre, extensión y estado. El tráfico va cifrado entre este dispositivo y los servidores de tu empresa, no de extremo a extremo. Los creadores de Longcord no reciben nada.',
  },
  {
    heading: 'Micrófono, cámara y contactos',
    body: 'El micrófono solo se usa en las llamadas y pruebas de línea que inicias o contestas. La cámara solo lee un código de configuración. De tu agenda solo se copian las personas que eliges.',
  },
  {
    heading: 'Tu parte',
    body: 'No compartas tu contraseña ni tu código de configuración, y avisa enseguida a tu administrador si pierdes este dispositivo. No uses la app para infringir la ley, acosar a nadie ni hacerte pasar por otra persona.',
  },
  {
    heading: 'Sin garantía',
    body: 'La app se entrega tal cual. Hasta donde la ley lo permite, sus creadores no dan garantía ni responden por llamadas perdidas o cortadas, pérdida de datos o daños indirectos. Nada de esto limita tus derechos irrenunciables. Las partes de código abierto conservan sus propias licencias.',
  },
  {
    heading: 'Fin de este acuerdo',
    body: 'Puedes terminarlo cuando quieras: cierra la sesión y elimina la app. También termina si tu empresa te retira la extensión o si incumples estas condiciones. Tu administrador puede dar de baja este dispositivo, lo que borra de él los datos de la cuenta.',
  },
];
