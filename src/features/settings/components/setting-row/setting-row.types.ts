import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon/icon.types';
import type { TouchableProps } from '@/components/ui/touchable/touchable.types';

interface RowWords {
  label: string;
  hint?: string;
}

export interface SettingRowProps extends RowWords, Omit<TouchableProps, 'children'> {
  leading: ReactNode;
  trailing: ReactNode;
}

export interface ToggleRowProps extends RowWords {
  icon: IconName;
  on: boolean;
  onChange(on: boolean): void;
}

export interface LinkRowProps extends RowWords {
  icon: IconName;
  onPress(): void;
}
