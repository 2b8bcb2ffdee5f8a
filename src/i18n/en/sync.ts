export const sync = {
  notSaved: 'This change is only on this phone. The server did not save it.',
  notDeleted: 'The server did not delete this.',
  discarded: 'Discarded',
  restored: 'Your unsaved changes are back.',
  undo: 'Undo',
  alerts: {
    writeRefused: 'The server refused a change. It is marked, so you can try again or discard it.',
    unsentDamaged:
      'Something unsent could not be read from this phone. Check your latest messages and changes.',
    draftNotStored: 'This phone is out of storage. Your draft will be lost if you close the app.',
  },
};
