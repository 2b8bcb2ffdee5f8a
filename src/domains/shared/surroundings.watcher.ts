import { foregroundChanged, networkChanged } from './surroundings.slice';
import type { Watcher } from './watcher.types';

export const watchSurroundings: Watcher = ({ ports, dispatch, keep }) => {
  keep(ports.device.onNetwork((online) => dispatch(networkChanged(online))));
  keep(ports.device.onForeground((foreground) => dispatch(foregroundChanged(foreground))));
};
