import type { ProvisionRequest } from '@/contracts/provisioning';

import type { Listener, Unsubscribe } from './subscription';

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  /** Rejects with the failure `storage_full`, leaving the old value. */
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

export type PermissionKind = 'microphone' | 'notifications' | 'contacts' | 'camera';
/** `denied` can be changed only in the system's settings. */
export type PermissionState = 'granted' | 'undecided' | 'denied' | 'unavailable';

export interface Permissions {
  /** Never prompts. */
  check(kind: PermissionKind): Promise<PermissionState>;
  request(kind: PermissionKind): Promise<PermissionState>;
  /** False in a browser, whose settings no page can open. */
  openSettings(): Promise<boolean>;
  /** Something may have changed: check again. */
  onChange(listener: () => void): Unsubscribe;
}

export interface AddressBookEntry {
  id: string;
  name: string;
  company: string | null;
  email: string | null;
  /** As the address book holds them. */
  phones: { label: string; number: string }[];
}

export interface AddressBook {
  read(): Promise<AddressBookEntry[]>;
}

export interface Sharing {
  /** `copied` where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareFile(file: { name: string; mimeType: string; content: string }): Promise<void>;
  /** Removes the app's own copies of the files that it has shared. */
  forgetFiles(): Promise<void>;
}

export interface Device {
  platform: ProvisionRequest['platform'];
  /** The phone's own country, used only to know its emergency numbers. */
  region: string | null;
  /** A random UUID. */
  newId(): string;
  /** 256 random bits in hexadecimal. */
  newSecret(): string;
  /** Resolves once no other copy of the app runs on the same storage, as another tab of a browser would. */
  runAlone(onWait: () => void): Promise<void>;
  /** Hands a number to the phone's own dialler. False when there is none. */
  openDialler(number: string): Promise<boolean>;
  /** Lets the app be seen and used on a locked Android phone. Only the call screen may be. */
  showOverLockScreen(shown: boolean): void;
  /** Reports whether there is a network, at once and on every change of network. */
  onNetwork(listener: Listener<boolean>): Unsubscribe;
  /** Reports whether the app is on screen, at once and on every change. */
  onForeground(listener: Listener<boolean>): Unsubscribe;
  /** Reports the link that opened the app, then later ones. */
  onLink(listener: Listener<string>): Unsubscribe;
}
