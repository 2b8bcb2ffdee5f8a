import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { hookRequestSchema } from '@/contracts/hook';

import { listen } from '../../support/processes';
import { test as base } from '../fixtures';

/** A hook whose answers a test chooses: a reply, an HTTP status, or `silence`. */
export const test = base.extend({
  hook: async ({ asterisk }, use) => {
    const requests = [];
    const hook = {
      key: randomUUID(),
      answers: { ring: () => ({ verdict: 'ring' }), missed: () => ({ verdict: 'noted' }) },
      asked: (event: string) => requests.filter((request) => request.event === event),
    };
    const server = createServer(async (incoming, response) => {
      const request = hookRequestSchema.parse(Object.fromEntries(new URLSearchParams(await text(incoming))));
      if (incoming.headers.authorization !== `Bearer ${hook.key}`) return response.writeHead(401).end();
      requests.push(request);
      const answer = hook.answers[request.event]?.(request) ?? 500;
      if (typeof answer === 'number') response.writeHead(answer).end('<h1>"Error" ${EPOCH} $[1 / 0]</h1>');
      else if (answer !== 'silence') response.end(JSON.stringify(answer));
    });
    await asterisk.configure({ hookUrl: `http://127.0.0.1:${await listen(server)}/hook`, hookKey: hook.key });
    await use(hook);
    server.close().closeAllConnections();
  },
});
