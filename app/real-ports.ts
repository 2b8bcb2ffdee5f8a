import { Failure } from '@/contracts/failures';
import type { AppConfig } from '@/src/config/app-config';
import { createDevicePorts } from '@/src/infrastructure/device/device-ports';
import type { ServicePreparation } from '@/src/infrastructure/firebase/connection';
import { createPushGateway } from '@/src/infrastructure/notices/push-gateway.adapter';
import { createSipEngine } from '@/src/infrastructure/sip/sip-engine.adapter';
import type { Backend } from '@/src/ports/backend.port';
import type { Ports } from '@/src/ports/ports';

/** The release passes none of these. */
interface Redirections {
  firebasePreparation?: ServicePreparation;
  allowLoopbackWs?: boolean;
}

export function realPorts(
  config: AppConfig,
  { firebasePreparation, allowLoopbackWs }: Redirections = {},
): Ports {
  const devicePorts = createDevicePorts();
  let backend: Promise<Backend> | undefined;

  const loadBackend = (): Promise<Backend> =>
    import('@/src/infrastructure/firebase/firebase-backend.adapter').then(
      (adapter) =>
        adapter.createFirebaseBackend(
          { ...config.firebase, prepare: firebasePreparation },
          devicePorts.secrets,
        ),
      (cause: unknown) => {
        // A browser fetches this part, so the next use tries again.
        backend = undefined;
        throw new Failure('unreachable', 'The Firebase adapter did not load.', { cause });
      },
    );

  return {
    ...devicePorts,
    engine: createSipEngine({ allowLoopbackWs }),
    push: createPushGateway(),
    backend: () => (backend ??= loadBackend()),
  };
}
