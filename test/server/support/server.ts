import { devContext } from '@/dev/emulators/dev-context';
import { seedCompany } from '@/dev/seed/seed-company';

/** The functions' own context, on the emulators. Spread it to hand in another clock or phone system. */
export const context = devContext();

afterAll(() => context.db.terminate());

/** A company of its own, whose phone system is a closed port unless a test names one. */
export function newCompany(options: Partial<Parameters<typeof seedCompany>[0]> = {}) {
  return seedCompany({ socketUrl: 'wss://127.0.0.1:1/ws', ...options });
}

/** Resolves with a document's data once that satisfies the condition. It is undefined while there is none. */
export function untilDocument(path: string, condition: (data) => unknown) {
  return new Promise((resolve, reject) => {
    const stop = context.db.doc(path).onSnapshot((snapshot) => {
      if (!condition(snapshot.data())) return;
      stop();
      resolve(snapshot.data());
    }, reject);
  });
}
