import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

function asContention(error: Error): never {
  const isLost = error.message.includes('Transaction is invalid or closed');
  throw isLost ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}

/** The SDK repeats a transaction that has lost its locks, but does not know the emulator's words for that. */
export function retryLostTransactions(db: Firestore): void {
  const run = db.runTransaction.bind(db);
  db.runTransaction = (work, options) => run((transaction) => work(transaction).catch(asContention), options);
}
