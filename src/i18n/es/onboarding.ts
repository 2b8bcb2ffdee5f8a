import type { onboarding as english } from '../en/onboarding';
import { agreement } from './agreement';

export const onboarding: typeof english = {
  tagline: 'Tu extensión, en cualquier lugar',
  license: {
    title: 'Acuerdo de licencia',
    subtitle: 'Léelo antes de empezar',
    agreement,
    accept: 'Aceptar',
    decline: 'Rechazar',
    declined: 'No se puede usar Longcord sin aceptar el acuerdo.',
    acceptedOn: (when) => `Aceptado: ${when}`,
  },
  setup: {
    title: 'Configuración',
    subtitle: 'Usa tu mensaje de bienvenida',
    scan: 'Escanear QR',
    manual: 'Escribir los datos',
    domain: 'Dominio del servidor',
    domainExample: 'pbx.example.com',
    extension: 'Número de extensión',
    password: 'Contraseña',
    passwordHint: 'La de un solo uso de tu mensaje de bienvenida, o la de tu extensión.',
    reveal: 'Mostrar lo escrito',
    conceal: 'Ocultar lo escrito',
    submit: 'Enviar',
    invalid: {
      domain: 'Escribe un dominio como pbx.example.com.',
      extension: 'Una extensión tiene de 2 a 6 dígitos.',
      password: 'Escribe tu contraseña, de hasta 256 caracteres.',
    },
    failures: {
      wrong_credentials:
        'Dominio, extensión o contraseña incorrectos. Compáralos con tu mensaje de bienvenida.',
      already_used: 'Este código ya se usó. Pide uno nuevo a tu administrador.',
      code_expired: 'Este código ya no es válido. Pide uno nuevo a tu administrador.',
      secret_outdated: 'Hay que renovar la contraseña de esta extensión. Habla con tu administrador.',
      too_many_attempts: 'Demasiados intentos fallidos. Espera 15 minutos o usa tu código QR.',
      phone_system_unreachable: 'La central de tu empresa no responde. Inténtalo en un momento.',
      unreachable: 'No hay conexión con el servidor. Revisa tu red e inténtalo de nuevo.',
      storage_full: 'El almacenamiento está lleno. Libera espacio e inténtalo de nuevo.',
    },
    linkTitle: (company) => `¿Configurar este teléfono para ${company}?`,
    linkBody: (name, extension, domain) =>
      `Hará y recibirá las llamadas de ${name}, extensión ${extension}, en ${domain}. Continúa solo si eres tú.`,
    linkConfirm: 'Configurar',
  },
  scanner: {
    hint: 'Coloca dentro del marco el código QR de tu mensaje de bienvenida.',
    notACode: 'No es un código de configuración',
    failedTitle: 'La cámara no se inició',
    failedHint: 'Puede que otra app la esté usando. También puedes escribir los datos.',
    deniedTitle: 'Sin acceso a la cámara',
    missingTitle: 'No se encontró una cámara',
    deniedHint:
      'Longcord solo necesita la cámara para leer el código QR de tu mensaje de bienvenida. También puedes escribir los datos.',
  },
  permissions: {
    title: 'Permisos',
    subtitle: 'Lo que Longcord necesita para ser tu teléfono',
    required: 'Obligatorio',
    optional: 'Opcional',
    kinds: {
      microphone: { name: 'Micrófono', why: 'Para que te oigan. Solo se enciende durante una llamada.' },
      notifications: {
        name: 'Notificaciones',
        why: 'Para recibir llamadas y mensajes cuando la app no está en pantalla.',
      },
      contacts: {
        name: 'Importar contactos',
        why: 'Para copiar a Clientes las personas que elijas de tu agenda.',
      },
    },
    states: {
      granted: 'Concedido',
      undecided: 'Sin pedir',
      denied: 'Denegado',
      unavailable: 'No disponible aquí',
    },
    allowNamed: (name) => `Permitir ${name.toLowerCase()}`,
    continue: 'Continuar',
    openSettings: 'Abrir Ajustes',
    browserSteps:
      'En un navegador, pulsa el icono a la izquierda de la dirección, abre los ajustes del sitio y elige Permitir.',
  },
  microphoneSheet: {
    title: 'Sin acceso al micrófono',
    body: 'Nadie podría oírte, así que Longcord no puede hacer ni recibir llamadas. Activa el micrófono para continuar.',
    emergency: 'Llamar a emergencias',
  },
  newPassword: {
    title: 'Vuelve a iniciar sesión',
    body: (extension) =>
      `La contraseña guardada de la extensión ${extension} ya no funciona. Escribe la nueva, o la de un solo uso de un nuevo mensaje de bienvenida. No se borra nada de este teléfono.`,
    done: 'Sesión iniciada de nuevo.',
  },
  alerts: {
    deviceRevoked: 'Tu administrador dio de baja este teléfono y sus datos se borraron.',
    alreadySetUp: 'Este teléfono ya está configurado. Cierra la sesión para usar otro enlace.',
    choiceNotStored: 'El almacenamiento está lleno: el cambio solo durará hasta que cierres la app.',
  },
};
