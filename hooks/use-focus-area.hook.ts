import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone moves the focus to a new screen, and back, by itself. */
export function useFocusArea(_shown = true): Ref<View> {
  return null;
}
