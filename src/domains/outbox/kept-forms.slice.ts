import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { KeptForm } from '@/contracts/stored-sync';

export const keptFormsSlice = createSlice({
  name: 'keptForms',
  initialState: [] as KeptForm[],
  reducers: {
    /** A form with no changes is forgotten. */
    formKept: (forms, { payload }: PayloadAction<KeptForm>) =>
      forms
        .filter(({ id }) => id !== payload.id)
        .concat(Object.keys(payload.changes).length > 0 ? payload : []),
  },
  selectors: { selectKeptFormCount: (forms) => forms.length },
});

export const { formKept } = keptFormsSlice.actions;
export const { selectKeptFormCount } = keptFormsSlice.selectors;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof keptFormsSlice> {}
}
