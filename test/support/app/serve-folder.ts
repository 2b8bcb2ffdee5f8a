import { createServer } from 'node:http';

import sirv from 'sirv';

import { listen } from '../processes';

export async function serveFolder(folder: string) {
  const server = createServer(sirv(folder, { single: true, etag: true }));
  return { address: `http://127.0.0.1:${await listen(server)}`, stop: () => server.close() };
}
