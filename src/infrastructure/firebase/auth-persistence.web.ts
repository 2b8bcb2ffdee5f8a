import { indexedDBLocalPersistence, type Persistence } from 'firebase/auth';

export function authPersistenceIn(): Persistence {
  return indexedDBLocalPersistence;
}
