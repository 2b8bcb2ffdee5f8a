import { execFileSync } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { temporaryFolder } from './processes';

const REQUEST = `req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=localhost -keyout key.pem -out certificate.pem
  -addext subjectAltName=DNS:localhost,IP:127.0.0.1`;

function issue() {
  const folder = temporaryFolder('certificate');
  execFileSync('openssl', REQUEST.split(/\s+/), { cwd: folder, stdio: 'pipe' });
  return folder;
}

/** One throw-away certificate for a run. Its Chromiums trust it, and so do the Node processes started later. */
export function testCertificate() {
  const folder = (process.env.LONGCORD_TEST_CERTIFICATE ??= issue());
  const certificateFile = path.join(folder, 'certificate.pem');
  const keyFile = path.join(folder, 'key.pem');
  process.env.NODE_EXTRA_CA_CERTS = certificateFile;

  const cert = readFileSync(certificateFile);
  const publicKey = new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' });
  const spki = createHash('sha256').update(publicKey).digest('base64');
  return { certificateFile, keyFile, cert, key: readFileSync(keyFile), spki };
}
