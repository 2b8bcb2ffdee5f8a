import { createServer } from 'node:https';

import { WebSocketServer } from 'ws';

import { testCertificate } from '../certificate';
import { listen } from '../processes';
import { inRealTime } from './engine-phone';
import { createScriptedPeer } from './scripted-peer';

/** Runs in the page. */
async function openMedia() {
  const connection = new RTCPeerConnection();
  const [track] = (await navigator.mediaDevices.getUserMedia({ audio: true })).getTracks();
  const sender = connection.addTrack(track);
  const player = Object.assign(new Audio(), { autoplay: true });
  connection.ontrack = (event) => (player.srcObject = new MediaStream([event.track]));
  const gathered = new Promise((resolve) => (connection.onicecandidate = resolve));
  const describe = async () => {
    await connection.setLocalDescription();
    await gathered;
    return connection.localDescription.sdp;
  };
  return {
    offer: describe,
    answer: (sdp) => connection.setRemoteDescription({ type: 'offer', sdp }).then(describe),
    accept: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    direct: (direction) => (connection.getTransceivers()[0].direction = direction),
    sendPackets: (sends) => sender.replaceTrack(sends ? track : null),
  };
}

/** A scripted peer on a real secure socket. Each `newMedia()` is a bare peer connection in the given Chromium phone. */
export async function startAudiblePeer(phone) {
  const peer = createScriptedPeer(inRealTime);
  const server = createServer(testCertificate(), (_request, response) => response.end());
  const sockets = new WebSocketServer({ server }).on('connection', (socket) => {
    const receive = peer.connect((text) => socket.send(text));
    socket.on('message', (data) => receive(String(data)));
  });
  const host = `127.0.0.1:${await listen(server)}`;
  await phone.page.goto(`https://${host}`);

  return Object.assign(peer, {
    socketUrl: `wss://${host}`,
    tone: phone.tone,
    hears: phone.hears,
    async newMedia() {
      const handle = await phone.page.evaluateHandle(openMedia);
      const step = (name) => (value?) =>
        handle.evaluate((media, [key, given]) => media[key](given), [name, value]);
      return Object.fromEntries(
        (await handle.evaluate((media) => Object.keys(media))).map((name) => [name, step(name)]),
      );
    },
    stop() {
      sockets.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  });
}
