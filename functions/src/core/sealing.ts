import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** The name of the function secret, and of the variable that gives the administrator's tool the same key. */
export const SEALING_KEY_NAME = 'LONGCORD_SEALING_KEY';

const MIN_KEY_LENGTH = 32;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** `owner` says whose secret it is, so a sealed value that is copied to another document does not open. */
export interface Sealer {
  seal(secret: string, owner: string): string;
  open(sealed: string, owner: string): string;
  /** Equal for equal secrets of one owner, and useless for guessing without the key. */
  fingerprint(secret: string, owner: string): string;
}

export function createSealer(readKey: () => string): Sealer {
  const keys: { sealing?: Buffer; fingerprints?: Buffer } = {};

  function derive(purpose: string): Buffer {
    const key = readKey().trim();
    if (key.length < MIN_KEY_LENGTH) {
      throw new Error(`Set ${SEALING_KEY_NAME} to the project's key, at least ${MIN_KEY_LENGTH} characters.`);
    }
    return Buffer.from(hkdfSync('sha256', key, '', purpose, 32));
  }
  const keyFor = (purpose: keyof typeof keys): Buffer => (keys[purpose] ??= derive(purpose));

  return {
    seal(secret, owner) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, keyFor('sealing'), nonce).setAAD(Buffer.from(owner));
      const body = Buffer.concat([cipher.update(secret, 'utf8'), cipher.final()]);
      return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64');
    },
    open(sealed, owner) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv(CIPHER, keyFor('sealing'), bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      });
      try {
        decipher.setAAD(Buffer.from(owner)).setAuthTag(bytes.subarray(-TAG_BYTES));
        const body = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
        return Buffer.concat([decipher.update(body), decipher.final()]).toString();
      } catch (cause) {
        throw new Error(`The secret of ${owner} was not sealed with this ${SEALING_KEY_NAME}.`, { cause });
      }
    },
    fingerprint: (secret, owner) =>
      createHmac('sha256', keyFor('fingerprints')).update(`${owner}\n${secret}`).digest('hex'),
  };
}
