export interface ContactListProps {
  query: string;
  /** Whose detail stands beside the list. */
  openId: string | undefined;
  onOpen(id: string): void;
}
