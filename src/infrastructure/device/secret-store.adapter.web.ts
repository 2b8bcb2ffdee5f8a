import type { SecretStore } from '@/src/ports/device.port';

const DATABASE = 'longcord-secrets';
const TABLE = 'secrets';

/** The browser uses the key for us, and never hands over its bits. */
interface SealedSecret {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  sealed: ArrayBuffer;
}

function transact<Result>(
  mode: IDBTransactionMode,
  work: (table: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open(DATABASE);
    opening.onupgradeneeded = () => opening.result.createObjectStore(TABLE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(TABLE, mode);
      const request = work(transaction.objectStore(TABLE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

export function createSecretStore(): SecretStore {
  return {
    async get(name) {
      const secret = await transact<SealedSecret | undefined>('readonly', (table) => table.get(name));
      if (!secret) return null;
      const { key, iv, sealed } = secret;
      return new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, sealed));
    },
    async set(name, value) {
      const uses: KeyUsage[] = ['encrypt', 'decrypt'];
      const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, uses);
      const iv = crypto.getRandomValues(new Uint8Array(12));
      const plain = new TextEncoder().encode(value);
      const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plain);
      await transact('readwrite', (table) => table.put({ key, iv, sealed } satisfies SealedSecret, name));
    },
    remove: (name) => transact('readwrite', (table) => table.delete(name)),
  };
}
