/** RFC 5763 §5: DTLS-SRTP has a secure profile and a certificate's fingerprint. */
export const isEncrypted = (sdp: string): boolean =>
  /^a=fingerprint:/m.test(sdp) && !/^m=audio [1-9]\d* RTP\/AVP/m.test(sdp);

/** RFC 3264 §8.4. */
export const isHolding = (sdp: string): boolean => /^a=(sendonly|inactive)\b/m.test(sdp);

/** RFC 3264 §5.1: with no direction given, both sides send. */
export const isTwoWay = (sdp: string): boolean => !/^a=(sendonly|recvonly|inactive)\b/m.test(sdp);

export const asTwoWay = (sdp: string): string => sdp.replace(/^a=sendonly\b/m, 'a=sendrecv');

/** RFC 6337 §5.3: the side that holds declines to receive, in its answers as in its offers. */
export const withHold = (sdp: string): string =>
  sdp.replace(/^a=sendrecv\b/gm, 'a=sendonly').replace(/^a=recvonly\b/gm, 'a=inactive');

export const withoutCandidates = (sdp: string): string =>
  sdp.replace(/^a=(candidate:|end-of-candidates).*\r\n/gm, '');

/** RFC 3551 §6: payload types 0 and 8. */
export const withOnlyG711 = (sdp: string): string =>
  sdp.replace(/^(m=audio \S+ \S+) .*/m, '$1 0 8').replace(/^a=(rtpmap|fmtp|rtcp-fb):(?![08] ).*\r\n/gm, '');

export const prefersG711 = (sdp: string): boolean => /^m=audio \S+ \S+ [08]\b/m.test(sdp);

/** RFC 3264 §8: a dialog keeps one origin with a rising version, whichever peer connection speaks. */
export function createOriginStamp(): (sdp: string) => string {
  let sessionId: string | undefined;
  let version = 0;
  return (sdp) =>
    sdp.replace(/^o=\S+ (\d+) \d+/m, (_, id: string) => `o=- ${(sessionId ??= id)} ${++version}`);
}
