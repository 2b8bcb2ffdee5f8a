import type { PropsWithChildren, ReactNode } from 'react';

import { CrashGuard } from '@/components/ui/crash-guard/crash-guard';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Page } from '@/components/ui/page/page';
import { useText } from '@/src/i18n/use-text.hook';

export function Crashed({ onRetry, onBack }: { onRetry(): void; onBack?(): void }): ReactNode {
  const { common } = useText();
  const notice = (
    <EmptyState
      icon="bandage-outline"
      title={common.crashTitle}
      hint={common.crashHint}
      action={{ label: common.retry, onPress: onRetry }}
    />
  );
  if (!onBack) return notice;
  return (
    <Page title={common.appName} scrolls={false} onBack={onBack}>
      {notice}
    </Page>
  );
}

export function Guarded({ onBack, children }: PropsWithChildren<{ onBack?(): void }>): ReactNode {
  return (
    <CrashGuard fallback={(retry) => <Crashed onRetry={retry} onBack={onBack} />}>{children}</CrashGuard>
  );
}
