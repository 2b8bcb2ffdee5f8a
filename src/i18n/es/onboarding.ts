import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  alerts: {
    deviceRevoked: 'Tu administrador dio de baja este teléfono y sus datos se borraron.',
    alreadySetUp: 'Este teléfono ya está configurado. Cierra la sesión para usar otro enlace.',
    choiceNotStored: 'El almacenamiento está lleno: el cambio solo durará hasta que cierres la app.',
  },
};
