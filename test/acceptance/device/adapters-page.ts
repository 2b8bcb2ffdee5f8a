// Runs in the browser, where it hands the real adapters to the test.
import { createDevicePorts } from '@/src/infrastructure/device/device-ports';
import { createPushGateway } from '@/src/infrastructure/notices/push-gateway.adapter';

import { sampleWording } from '../../support/sample-notices';

const push = createPushGateway();
push.setWording(sampleWording);

/** What each subscription has reported so far, by a name that the test gives it. */
const heard = {};
function listen(name: string, subscribe) {
  heard[name] = [];
  subscribe((value) => heard[name].push(value));
}

Object.assign(globalThis, { ports: { ...createDevicePorts(), push }, heard, listen });
