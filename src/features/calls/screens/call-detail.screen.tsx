import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Page } from '@/components/ui/page/page';
import type { StackRoutes } from '@/constants/routes';
import { selectCalls } from '@/src/domains/mirror/mirror.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { CallDetail } from '../components/call-detail';

export function CallDetailScreen(): ReactNode {
  const words = useText().calls.history;
  const { goBack } = useNavigation();
  const { callId } = useRoute<RouteProp<StackRoutes, 'CallDetail'>>().params;
  const call = useAppSelector((state) => selectCalls(state)[callId]);
  if (call) return <CallDetail call={call} onBack={goBack} />;
  return (
    <Page title={words.details} onBack={goBack} scrolls={false}>
      <EmptyState icon="trash-outline" title={words.gone} />
    </Page>
  );
}
