import type { ReactNode } from 'react';

import { Logo } from '@/components/ui/logo/logo';
import { PageHeader } from '@/components/ui/page-header/page-header';
import type { PageHeaderProps } from '@/components/ui/page-header/page-header.types';
import { Page } from '@/components/ui/page/page';
import type { PageProps } from '@/components/ui/page/page.types';
import { useText } from '@/src/i18n/use-text.hook';

export function FirstRunPage({
  footer,
  children,
  ...header
}: PageHeaderProps & Pick<PageProps, 'footer' | 'children'>): ReactNode {
  const text = useText();
  return (
    <Page leading={<Logo />} title={text.common.appName} subtitle={text.onboarding.tagline} footer={footer}>
      <PageHeader {...header} />
      {children}
    </Page>
  );
}
