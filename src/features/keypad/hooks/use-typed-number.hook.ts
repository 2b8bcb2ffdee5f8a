import { useReducer, type Dispatch } from 'react';

import { LIMITS } from '@/contracts/limits';

/** The field's text, and the part of it that the next key replaces. */
interface Typed {
  text: string;
  start: number;
  end: number;
}

export type Edit =
  | { type: 'set'; text: string }
  | { type: 'select'; start: number; end: number }
  | { type: 'key'; key: string }
  | { type: 'erase' };

function replace({ text, end }: Typed, from: number, inserted: string): Typed {
  const before = text.slice(0, from) + inserted;
  return { text: before + text.slice(end), start: before.length, end: before.length };
}

function edit(typed: Typed, change: Edit): Typed {
  switch (change.type) {
    case 'set':
      return { text: change.text, start: change.text.length, end: change.text.length };
    case 'select':
      return { ...typed, start: change.start, end: change.end };
    case 'key':
      return typed.text.length < LIMITS.dialledLength ? replace(typed, typed.start, change.key) : typed;
    case 'erase':
      return replace(typed, typed.start < typed.end ? typed.start : Math.max(0, typed.start - 1), '');
  }
}

export function useTypedNumber(): [string, Dispatch<Edit>] {
  const [{ text }, change] = useReducer(edit, { text: '', start: 0, end: 0 });
  return [text, change];
}
