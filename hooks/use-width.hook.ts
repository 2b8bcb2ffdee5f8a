import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/constants/breakpoints';

export function useWidth(): 'phone' | 'tablet' | 'desktop' {
  const { width } = useWindowDimensions();
  if (width >= BREAKPOINTS.desktop) return 'desktop';
  return width >= BREAKPOINTS.tablet ? 'tablet' : 'phone';
}
