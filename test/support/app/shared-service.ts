import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';

/** Waits for a service of global-setup.ts, and gives its address. Not by `fetch`, which gives up on a slow export. */
export async function sharedService(name: 'emulators' | 'app' | 'minifiedApp') {
  const [response] = await once(
    get(`${process.env.LONGCORD_TEST_SERVICES}/${name}`, { agent: false }),
    'response',
  );
  const body = await text(response);
  if (response.statusCode !== 200) throw new Error(body);
  return body;
}
