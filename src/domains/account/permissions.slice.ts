import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';

import type { PermissionKind, PermissionState } from '@/src/ports/device.port';

export type Grants = Record<PermissionKind, PermissionState>;

const initialState: Grants = {
  microphone: 'undecided',
  notifications: 'undecided',
  contacts: 'undecided',
  camera: 'undecided',
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<{ kind: PermissionKind; grant: PermissionState }>) {
      state[payload.kind] = payload.grant;
    },
  },
});

export const { permissionRead } = permissionsSlice.actions;
export const selectPermissions = permissionsSlice.selectSlice;

declare module '@/src/domains/shared/store.types' {
  interface RootState extends WithSlice<typeof permissionsSlice> {}
}
