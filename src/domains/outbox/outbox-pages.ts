import { joinLines, writeLine } from '@/contracts/stored-lines';
import { outboxItemSchema, type OutboxItem } from '@/contracts/stored-sync';

import type { AccountScope } from '../shared/watcher.types';
import { openAccountStore } from './account-store';
import type { ItemChanges } from './outbox.slice';

const PAGES = 'outbox/';
const ITEMS_A_PAGE = 100;

interface Page {
  name: string;
  items: Map<string, OutboxItem>;
}

/** The outbox on the device. New items go on new pages, so storing one never puts another at risk. */
export interface OutboxPages {
  /** `whole` is false when something that was stored could not be read. */
  open(): Promise<{ items: OutboxItem[]; whole: boolean }>;
  /** Stores all of the items, or none. */
  add(items: OutboxItem[]): Promise<void>;
  /** Never rejects: a page that cannot be rewritten now is rewritten with the next change. */
  amend(changes: ItemChanges): Promise<void>;
}

export function createOutboxPages(scope: AccountScope): OutboxPages {
  const store = openAccountStore(scope);
  const pageOfItem = new Map<string, Page>();
  const outdated = new Set<Page>();

  const pageOf = (name: string, items: OutboxItem[]): Page => ({
    name,
    items: new Map(items.map((item) => [item.id, item])),
  });
  const index = (page: Page): void => page.items.forEach((item) => pageOfItem.set(item.id, page));
  const save = ({ name, items }: Page): Promise<void> =>
    items.size > 0
      ? store.writeMakingRoom(name, joinLines([...items.values()].map(writeLine)))
      : store.remove([name]);

  return {
    async open() {
      const names = await store.names(PAGES).catch(() => null);
      const items: OutboxItem[] = [];
      let whole = names !== null;
      for (const name of names ?? []) {
        const { condition, values } = await store.read(name, outboxItemSchema);
        const page = pageOf(name, values);
        index(page);
        items.push(...page.items.values());
        if (condition === 'damaged' || condition === 'missing') outdated.add(page);
        if (condition !== 'whole') whole = false;
      }
      return { items, whole };
    },

    async add(items) {
      const pages = Array.from({ length: Math.ceil(items.length / ITEMS_A_PAGE) }, (_, at) =>
        pageOf(PAGES + scope.ports.device.newId(), items.slice(at * ITEMS_A_PAGE, (at + 1) * ITEMS_A_PAGE)),
      );
      try {
        for (const page of pages) await save(page);
      } catch (error) {
        await store.remove(pages.map((page) => page.name));
        throw error;
      }
      pages.forEach(index);
    },

    async amend({ put = [], removed = [] }) {
      const touch = (item: OutboxItem): Page | undefined => {
        const page = pageOfItem.get(item.id);
        if (page) outdated.add(page);
        return page;
      };
      for (const item of put) touch(item)?.items.set(item.id, item);
      for (const item of removed) {
        touch(item)?.items.delete(item.id);
        pageOfItem.delete(item.id);
      }
      await Promise.allSettled([...outdated].map((page) => save(page).then(() => outdated.delete(page))));
    },
  };
}
