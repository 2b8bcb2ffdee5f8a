import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { Page } from '@/components/ui/page/page';
import { useStyles } from '@/hooks/use-styles.hook';
import { isClosed } from '@/src/domains/conferences/conferences.rules';
import { UnsentNotice } from '@/src/domains/outbox/components/unsent-notice';
import { useText } from '@/src/i18n/use-text.hook';

import { sayFailure } from '../conference.words';
import { useMemberName } from '../hooks/use-member-name.hook';
import { CancelButton } from './cancel-button';
import { ConferenceBadge, markOf } from './conference-badge';
import { conferenceDetailStyles } from './conference-detail.styles';
import { ConferenceFacts } from './conference-facts';
import { ConferencePeople } from './conference-people';
import type { ConferenceViewProps } from './conference.types';
import { JoinFooter } from './join-footer';
import { ShareButtons } from './share-buttons';

export function ConferenceDetail({ onBack, ...view }: ConferenceViewProps & { onBack?(): void }): ReactNode {
  const styles = useStyles(conferenceDetailStyles);
  const words = useText().conferences;
  const navigation = useNavigation();
  const { conference, now } = view;
  const { id: conferenceId, saved, unsent } = conference;
  const isHost = useMemberName(conference.hostId).isOwn;
  const over = isClosed(conference, now);
  const changeable = isHost && !over && unsent?.write.kind !== 'cancelConference';
  const edit = (): void => navigation.navigate('ConferenceEdit', { conferenceId });

  return (
    <Page
      title={words.conference}
      onBack={onBack}
      actions={changeable && <Button look="text" icon="create-outline" label={words.edit} onPress={edit} />}
      footer={
        over ? (
          isHost && <Button icon="repeat" label={words.scheduleAgain} onPress={edit} />
        ) : (
          <JoinFooter {...view} />
        )
      }
    >
      <View style={styles.group}>
        <ConferenceBadge mark={markOf(conference, now)} />
        <AppText role="heading" aria-level={2} variant="title" tone="title" selectable>
          {conference.title}
        </AppText>
      </View>
      {unsent && <UnsentNotice recordId={conferenceId} message={sayFailure(words, unsent.reason)} />}
      <ConferenceFacts conference={conference} over={over} />
      {saved && !over && !unsent && <ShareButtons conference={saved} />}
      <ConferencePeople conference={conference} over={over} />
      {changeable && (saved || unsent?.status === 'pending') && <CancelButton conference={conference} />}
    </Page>
  );
}
