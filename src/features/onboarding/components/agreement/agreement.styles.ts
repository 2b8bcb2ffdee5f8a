import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const agreementStyles = ({ space }: Theme) => StyleSheet.create({ clause: { gap: space.xs } });
