import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner/banner';
import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { useStyles } from '@/hooks/use-styles.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useAppDispatch, useAppSelector } from '../../shared/components/use-store.hook';
import { selectUnsentFor } from '../outbox.selectors';
import { retryWrite } from '../outbox.service';
import { unsentNoticeStyles } from './unsent-notice.styles';
import { useDiscard } from './use-discard.hook';

interface UnsentNoticeProps {
  /** The id of a client, call or conference, or `settings` or `presence`. */
  recordId: string;
  /** Says why, where the screen has better words than the general ones. */
  message?: string;
}

/** Offers to retry or discard a record's failed change. Draws nothing while there is none. */
export function UnsentNotice({ recordId, message }: UnsentNoticeProps): ReactNode {
  const styles = useStyles(unsentNoticeStyles);
  const { common, sync } = useText();
  const dispatch = useAppDispatch();
  const discard = useDiscard();
  const item = useAppSelector((state) => selectUnsentFor(state, recordId));
  if (item?.status !== 'failed') return null;

  return (
    <View style={styles.notice}>
      <Banner
        fill="red"
        message={message ?? (item.write.kind === 'delete' ? sync.notDeleted : sync.notSaved)}
      />
      <ButtonPair
        secondary={{ label: common.discard, accent: 'red', onPress: () => discard(recordId) }}
        primary={{ label: common.retry, onPress: () => dispatch(retryWrite(item.id)) }}
      />
    </View>
  );
}
