import { NativeModules, PermissionsAndroid } from 'react-native';

import { sdpOf } from '../../unit/sip/support/fake-webrtc';
import { emit } from './phone';
import { spies } from './react-native-modules';

/** What the native side holds open. `sending` has the track that each connection sends. */
export const nativeMedia = { microphones: new Set(), sending: new Map() };

const connected = new Set();
const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
const trackOf = (id: string) => ({ id, kind: 'audio', enabled: true, readyState: 'live' });

function addTransceiver(peerConnectionId: number, direction: string) {
  nativeMedia.sending.set(peerConnectionId, null);
  const part = { peerConnectionId, rtpParameters };
  const receiver = {
    ...part,
    id: 'receiver',
    track: { ...trackOf('far end'), peerConnectionId, remote: true },
  };
  return {
    transceiverOrder: 0,
    transceiver: { ...part, direction, receiver, sender: { ...part, id: 'sender' } },
  };
}

async function apply(pcId: number, sdpInfo) {
  if (sdpInfo.type === 'answer') {
    connected.add(pcId);
    emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
  }
  const newTransceivers = nativeMedia.sending.has(pcId) ? [] : [addTransceiver(pcId, 'recvonly')];
  return { sdpInfo, newTransceivers, transceiversInfo: [] };
}

const describeAs = (type: string) => async () => ({ sdpInfo: { type, sdp: sdpOf() }, transceiversInfo: [] });
let packets = 0;

// The library logs its every step.
jest.spyOn(console, 'log').mockImplementation();
globalThis.navigator ??= { product: 'ReactNative' };
PermissionsAndroid.request = async () => 'granted';
NativeModules.WebRTCModule = {
  ...spies(
    'addListener removeListeners mediaStreamRemoveTrack mediaStreamRelease mediaStreamTrackSetEnabled',
  ),
  requestPermission: async () => true,
  getUserMedia(_constraints, succeed) {
    nativeMedia.microphones.add('microphone');
    succeed('stream', [trackOf('microphone')]);
  },
  mediaStreamTrackRelease: (id) => nativeMedia.microphones.delete(id),
  peerConnectionInit: () => true,
  peerConnectionAddTransceiver: (pcId, { init }) => addTransceiver(pcId, init.direction),
  peerConnectionCreateOffer: describeAs('offer'),
  peerConnectionCreateAnswer: describeAs('answer'),
  peerConnectionSetLocalDescription: apply,
  peerConnectionSetRemoteDescription: apply,
  peerConnectionGetStats: async (pcId) =>
    JSON.stringify([['in', { type: 'inbound-rtp', packetsReceived: connected.has(pcId) ? ++packets : 0 }]]),
  peerConnectionClose: (pcId) => nativeMedia.sending.delete(pcId),
  transceiverSetDirection: async () => undefined,
  senderReplaceTrack: async (pcId, _sender, trackId) => nativeMedia.sending.set(pcId, trackId),
};
