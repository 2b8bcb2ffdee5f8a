import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/use-styles.hook';

import { Banner } from '../banner/banner';
import type { BannerProps } from '../banner/banner.types';
import { toastStyles } from './toast.styles';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

const ToastContext = createContext<(toast: BannerProps) => void>(() => undefined);

export function useToast(): (toast: BannerProps) => void {
  return use(ToastContext);
}

export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(toastStyles);
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<BannerProps | null>(null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { top }]}>
          <View style={[styles.toast, !toast.action && styles.passive]}>
            <Banner {...toast} action={toast.action && { label: toast.action.label, onPress: act }} />
          </View>
        </View>
      )}
    </ToastContext>
  );
}
