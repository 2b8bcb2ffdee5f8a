/** Sign-out removes every key that starts with this. */
export const ACCOUNT_KEY_PREFIX = 'longcord/account/';

export function accountKey(uid: string, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${uid}/${name}`;
}
