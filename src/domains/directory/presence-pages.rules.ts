/** Up to this many colleagues, one listener hears them all. */
export const WHOLE_COMPANY_UP_TO = 60;
/** The most ids that a Firestore `in` filter takes. */
const PAGE_SIZE = 30;

export type Page = readonly string[];

/** Covers exactly the wanted ids. A page that is still wholly wanted stays, since a new one is read afresh. */
export function repage(pages: readonly Page[], wanted: readonly string[]): Page[] {
  const wantedIds = new Set(wanted);
  const kept = pages.filter((page) => page.every((id) => wantedIds.has(id)));
  const covered = new Set(kept.flat());
  const missing = wanted.filter((id) => !covered.has(id));
  for (let start = 0; start < missing.length; start += PAGE_SIZE) {
    kept.push(missing.slice(start, start + PAGE_SIZE));
  }
  return kept;
}
