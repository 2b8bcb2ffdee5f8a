import { LIMITS } from '@/contracts/limits';

import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  subtitle: 'Mensajes con tus colegas',
  newChat: 'Nuevo chat',
  newChatHint: 'Elige a un colega',
  search: 'Buscar chats',
  filters: 'Qué chats mostrar',
  all: 'Todos',
  unread: 'Sin leer',
  unreadCount: (count) => `${count} sin leer`,
  empty: 'Empieza un chat con un colega',
  emptyHint: 'Lo que escribas sin conexión se envía cuando vuelvas a tenerla.',
  allRead: 'Nada sin leer',
  allReadHint: 'Los mensajes nuevos aparecen aquí.',
  nothingChosen: 'Elige un chat',
  nothingChosenHint: 'Se abre aquí.',
  unknownColleague: 'Colega',
  draft: (text) => `Borrador: ${text}`,
  viewColleague: 'Ver colega',

  messages: 'Mensajes',
  noMessages: 'Aún no hay mensajes',
  noMessagesHint: (name) => `Escribe el primero a ${name}.`,
  firstUnread: 'Mensajes nuevos',
  toNewest: 'Ir al mensaje más reciente',
  olderOffline: 'Los mensajes anteriores se cargan cuando tengas conexión.',
  olderFailed: 'No se pudieron cargar los mensajes anteriores.',
  marks: { pending: 'Pendiente', sent: 'Enviado', delivered: 'Entregado', read: 'Leído', failed: 'Fallido' },
  retryHint: 'No se envió. Toca para reintentar',
  options: (sender, time) => `Opciones del mensaje escrito por ${sender}, ${time}`,
  you: 'ti',
  message: 'Mensaje',
  copy: 'Copiar',
  copied: 'Copiado',
  notCopied: 'No se pudo copiar.',
  notOpened: 'Ninguna aplicación de este dispositivo abre ese enlace.',
  saveAsClient: 'Guardar como cliente',

  placeholder: 'Escribe un mensaje',
  send: 'Enviar',
  length: (length) => `${length} / ${LIMITS.messageLength}`,
  tooLong: (length) =>
    `Un mensaje admite hasta ${LIMITS.messageLength} caracteres. Quita ${length - LIMITS.messageLength} o envíalo por partes.`,
  peerLeft: (name) => `${name} ya no está en el directorio, así que no se puede enviar nada más.`,
  failures: {
    limit_reached: `Ya hay ${LIMITS.unsentMessages} mensajes en espera. Envía este cuando hayan salido.`,
    storage_full: 'Este dispositivo no tiene espacio. Libera un poco y vuelve a enviarlo.',
  },
  alerts: {},
};
