import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  notSaved: 'Este cambio solo está en este teléfono. El servidor no lo guardó.',
  notDeleted: 'El servidor no lo eliminó.',
  discarded: 'Descartado',
  restored: 'Se recuperaron tus cambios sin guardar.',
  undo: 'Deshacer',
  alerts: {
    writeRefused: 'El servidor rechazó un cambio. Quedó marcado para que lo reintentes o lo descartes.',
    unsentDamaged: 'No se pudo leer algo pendiente de envío. Revisa tus últimos mensajes y cambios.',
    draftNotStored: 'Este teléfono no tiene espacio. Perderás el borrador si cierras la aplicación.',
  },
};
