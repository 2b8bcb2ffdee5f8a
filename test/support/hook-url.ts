import { EMULATORS } from '@/dev/emulators/emulator-settings';

const { host, ports, projectId, region } = EMULATORS;

export const HOOK_URL = `http://${host}:${ports.functions}/${projectId}/${region}/hook`;
