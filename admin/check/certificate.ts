import { once } from 'node:events';
import { isIP } from 'node:net';
import { connect } from 'node:tls';
import { urlToHttpOptions } from 'node:url';

import { DAY_MS, SECOND_MS } from '@/contracts/limits';

const TIMEOUT_MS = 8 * SECOND_MS;
const RENEW_WITHIN_DAYS = 14;

const UNTRUSTED = 'Phones will not trust this certificate. Install one from a public authority.';
const PART_OF_CHAIN =
  'The certificate leads to no known authority. Install the full chain, from a public one.';
const NO_SUCH_NAME = 'The name is not in DNS. Add its record, or correct it with "company set --wss".';
const NO_TLS = 'The port does not speak TLS. In Asterisk that takes tlsenable and tlsbindaddr in http.conf.';

/** By Node's error code. */
const ADVICE: Record<string, string> = {
  ENOTFOUND: NO_SUCH_NAME,
  EAI_AGAIN: NO_SUCH_NAME,
  ECONNREFUSED:
    'Nothing listens on that port. Start the phone system, or correct it with "company set --wss".',
  ABORT_ERR: 'There was no answer. Open the port in the firewall, for every address.',
  ECONNRESET: NO_TLS,
  ERR_SSL_WRONG_VERSION_NUMBER: NO_TLS,
  ERR_SSL_PACKET_LENGTH_TOO_LONG: NO_TLS,
  CERT_HAS_EXPIRED: 'The certificate has expired. Renew it, and reload the phone system.',
  ERR_TLS_CERT_ALTNAME_INVALID:
    'The certificate is for another name. Get one for this name, or use that one.',
  DEPTH_ZERO_SELF_SIGNED_CERT: UNTRUSTED,
  SELF_SIGNED_CERT_IN_CHAIN: UNTRUSTED,
  UNABLE_TO_VERIFY_LEAF_SIGNATURE: PART_OF_CHAIN,
  UNABLE_TO_GET_ISSUER_CERT_LOCALLY: PART_OF_CHAIN,
};

export async function checkCertificate(
  socketUrl: string,
  now: number,
): Promise<{ ok: boolean; text: string }> {
  const address = new URL(socketUrl);
  const host = urlToHttpOptions(address).hostname ?? '';
  const socket = connect({
    host,
    port: Number(address.port || 443),
    servername: isIP(host) ? undefined : host,
  });
  try {
    await once(socket, 'secureConnect', { signal: AbortSignal.timeout(TIMEOUT_MS) });
    const days = Math.floor((Date.parse(socket.getPeerCertificate().valid_to) - now) / DAY_MS);
    const reminder = days < RENEW_WITHIN_DAYS ? ' Renew it now.' : '';
    return { ok: true, text: `${address.host} is trusted. Days left: ${days}.${reminder}` };
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return { ok: false, text: `${address.host}: ${ADVICE[code] ?? message}` };
  } finally {
    socket.destroy();
  }
}
