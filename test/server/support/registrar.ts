import { once } from 'node:events';

import sip from 'sip';
import digest from 'sip/digest';
import { WebSocketServer } from 'ws';

/** A SIP registrar on loopback that records its requests. Set `answer` to make it misbehave. */
export async function startRegistrar(logins: { extension: string; password: string }[] = []) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const registrar = {
    socketUrl: `ws://127.0.0.1:${server.address().port}/ws`,
    /** By login name. */
    passwords: new Map(logins.map(({ extension, password }) => [extension, password])),
    requests: [],
    /** Gives the status for a request, or null to stay silent. */
    answer: undefined as ((request) => number | null) | undefined,
    stop() {
      server.clients.forEach((socket) => socket.terminate());
      return new Promise((resolve) => server.close(resolve));
    },
  };

  server.on('connection', (socket) => {
    const session = { realm: 'registrar' };
    socket.on('message', (data) => {
      const request = sip.parse(data.toString());
      registrar.requests.push(request);
      const user = request.headers.authorization?.[0].username.replaceAll('"', '');
      const password = registrar.passwords.get(user);
      const proven = password && digest.authenticateRequest(session, request, { user, password });
      const status = registrar.answer ? registrar.answer(request) : proven ? 200 : 401;
      if (status === null) return;
      const response = sip.makeResponse(request, status, 'Answered');
      socket.send(sip.stringify(status === 401 ? digest.challenge(session, response) : response));
    });
  });
  return registrar;
}
