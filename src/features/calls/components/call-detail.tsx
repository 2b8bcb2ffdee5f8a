import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Avatar } from '@/components/ui/avatar/avatar';
import { Badge } from '@/components/ui/badge/badge';
import { Button } from '@/components/ui/button/button';
import { Card } from '@/components/ui/card/card';
import { Fact } from '@/components/ui/fact/fact';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { Page } from '@/components/ui/page/page';
import type { CallRecord, EndReason } from '@/contracts/calls';
import { e164Field } from '@/contracts/fields';
import { useStyles } from '@/hooks/use-styles.hook';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import type { Person } from '@/src/domains/directory/directory.selectors';
import { usePeer } from '@/src/domains/history/components/use-peer.hook';
import { canCallBack, formatDuration, gradeOf } from '@/src/domains/history/history.rules';
import { UnsentNotice } from '@/src/domains/outbox/components/unsent-notice';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { useDeleteCall } from '../hooks/use-delete-call.hook';
import { callDetailStyles } from './call-detail.styles';
import { kindOf } from './call-kind';

function CallFacts({ call }: { call: CallRecord }): ReactNode {
  const { history: words, reasons, whyMissed, advice, grades } = useText().calls;
  const dates = useDates();
  const { state, reason, quality } = call;
  const explain = (why: EndReason): string =>
    (state === 'missed' && whyMissed[why]) || [reasons[why], advice[why]].filter(Boolean).join('. ');
  return (
    <Card>
      <Fact icon="calendar-outline" label={words.time} value={dates.dayAndTime(call.startedAt)} />
      {call.answeredAt !== null && (
        <Fact icon="timer-outline" label={words.length} value={formatDuration(call.durationSec)} />
      )}
      {reason && <Fact icon="flag-outline" label={words.result} value={explain(reason)} />}
      {quality && (
        <Fact
          icon="cellular-outline"
          label={words.quality}
          value={`${grades[gradeOf(quality)]}\n${words.measures(quality)}`}
        />
      )}
    </Card>
  );
}

/** `onBack` is given on a phone, where the detail is a screen of its own. */
export function CallDetail({ call, onBack }: { call: CallRecord; onBack?(): void }): ReactNode {
  const styles = useStyles(callDetailStyles);
  const { calls, common } = useText();
  const navigation = useNavigation();
  const placing = usePlaceCall();
  const deleteCall = useDeleteCall();
  const { title, detail, avatar, person } = usePeer(call);
  const { kind, icon, accent } = kindOf(call);
  const { peerNumber: number, peerName } = call;

  const open = ({ kind: of, id }: Person): void =>
    of === 'client'
      ? navigation.navigate('Client', { clientId: id })
      : navigation.navigate('Colleague', { colleagueId: id });
  const remove = (): void => {
    onBack?.();
    void deleteCall(call);
  };

  return (
    <Page
      title={calls.history.details}
      onBack={onBack}
      actions={<IconButton icon="trash-outline" tone="red" label={common.delete} onPress={remove} />}
    >
      <UnsentNotice recordId={call.id} />
      <View style={styles.party}>
        <Avatar {...avatar} size={80} />
        <AppText variant="title" centered selectable maxFontSizeMultiplier={1.6}>
          {title}
        </AppText>
        {!!detail && (
          <AppText tone="muted" centered selectable maxFontSizeMultiplier={1.6}>
            {detail}
          </AppText>
        )}
        <Badge icon={icon} accent={accent} label={calls.history[kind]} />
      </View>
      <View style={styles.actions}>
        {canCallBack(call) && (
          <Button
            icon="call"
            accent="green"
            label={call.direction === 'in' ? calls.history.callBack : calls.callAgain}
            disabled={!placing.canCall}
            onPress={() => placing.call(number, { peerName: person?.name ?? peerName })}
          />
        )}
        {person && (
          <Button
            look="outline"
            icon="person-outline"
            label={calls.history.viewContact}
            onPress={() => open(person)}
          />
        )}
        {!person && e164Field.safeParse(number).success && (
          <Button
            look="outline"
            icon="person-add-outline"
            label={calls.keypad.addClient}
            onPress={() => navigation.navigate('Client', { number })}
          />
        )}
      </View>
      <CallFacts call={call} />
    </Page>
  );
}
