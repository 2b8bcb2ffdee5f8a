import type { Fill } from '@/constants/theme';

export interface BannerProps {
  message: string;
  fill?: Fill;
  action?: { label: string; onPress(): void };
}
