import { createSipEngine } from '@/src/infrastructure/sip/sip-engine.adapter';

// The shipped engine alone on a page.
const engine = createSipEngine();

const report = (event) => globalThis.report({ ...event, at: Date.now() });
engine.onCall(report);
engine.onLine(report);

globalThis.engine = {
  ...engine,
  census: globalThis.census,
  gathered: () => globalThis.openConnections()[0]?.localDescription?.sdp ?? '',
  /** The directory is every three-digit number. */
  register: (registration) =>
    engine.register({ ...registration, mayFollowTransfer: (number) => number.length === 3 }),
};
