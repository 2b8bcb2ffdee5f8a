import type { PermissionKind, PermissionState } from '@/src/ports/device.port';

import type { Thunk } from '../shared/store.types';
import { permissionRead, selectPermissions } from './permissions.slice';

export const readPermissions = (): Thunk<Promise<void>> => async (dispatch, getState, ports) => {
  const kinds = Object.keys(selectPermissions(getState())) as PermissionKind[];
  await Promise.all(
    kinds.map(async (kind) => dispatch(permissionRead({ kind, grant: await ports.permissions.check(kind) }))),
  );
};

export const requestPermission =
  (kind: PermissionKind): Thunk<Promise<PermissionState>> =>
  async (dispatch, _getState, ports) => {
    const grant = await ports.permissions.request(kind);
    dispatch(permissionRead({ kind, grant }));
    return grant;
  };

/** False in a browser, whose settings no page can open. */
export const openSystemSettings = (): Thunk<Promise<boolean>> => (_dispatch, _getState, ports) =>
  ports.permissions.openSettings();
