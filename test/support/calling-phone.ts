import { selectLineStatus } from '@/src/domains/calling/calling.selectors';
import { selectHistory } from '@/src/domains/history/history.selectors';
import { selectLatestAlert } from '@/src/domains/shared/alerts.slice';

import { createFakePorts } from '../fakes/fake-ports';
import { aClient, aColleague } from './sample-people';
import { sampleCompany } from './sample-session';
import { startSignedIn } from './start-signed-in';

export const CLIENT_NUMBER = '+12025550123';

export function portsWithPeople() {
  const ports = createFakePorts();
  ports.server.put('directory', [
    aColleague('Ada Whitlock', '201'),
    aColleague('Bruno Salcedo', '202'),
    aColleague('Inés Duarte', '112'),
  ]);
  ports.server.put('clients', aClient('Nora Quill', [CLIENT_NUMBER]));
  return ports;
}

/** Lets fake time pass, and everything that waits only on promises finish. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A signed-in app with three colleagues and a client. It needs Jest's fake timers. */
export async function startPhone({ ports = portsWithPeople(), company = {}, ...session } = {}) {
  const app = await startSignedIn(ports, { ...session, company: { ...sampleCompany, ...company } });
  await pass();
  const select = (selector, ...others) => selector(app.store.getState(), ...others);
  return {
    ...app,
    ...ports,
    select,
    dispatch: app.store.dispatch,
    alert: () => select(selectLatestAlert)?.code,
    line: () => select(selectLineStatus),
    sound: () => ports.audio.played.at(-1),
    history: () => pass().then(() => select(selectHistory)),
  };
}
