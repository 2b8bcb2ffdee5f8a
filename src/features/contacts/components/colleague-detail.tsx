import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { Card } from '@/components/ui/card/card';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Fact } from '@/components/ui/fact/fact';
import { Page } from '@/components/ui/page/page';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { PresenceAvatar } from '@/src/domains/directory/components/presence-avatar';
import { useOpenChat } from '@/src/domains/directory/components/use-open-chat.hook';
import { selectColleague, selectPresence } from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { Profile } from './profile';

export function ColleagueDetail({ id, onBack }: { id: string; onBack?(): void }): ReactNode {
  const { common, contacts: words } = useText();
  const dates = useDates();
  const openChat = useOpenChat();
  const { call, canCall } = usePlaceCall();
  const company = useAppSelector(selectCompany);
  const colleague = useAppSelector((state) => selectColleague(state, id));
  const presence = useAppSelector((state) => selectPresence(state, id));

  if (!colleague?.active) {
    return (
      <Page title={colleague?.name ?? words.colleague} onBack={onBack} scrolls={false}>
        <EmptyState icon="person-remove-outline" title={words.left} hint={words.leftHint} />
      </Page>
    );
  }

  const { name, extension } = colleague;
  const ring = (): void => void call(extension, { peerName: name });
  return (
    <Page title={words.colleague} onBack={onBack}>
      <Profile avatar={<PresenceAvatar colleagueId={id} size={80} />} name={name} company={company.name} />
      <ButtonPair
        secondary={{ label: words.chat, icon: 'chatbubble-outline', onPress: () => openChat(id) }}
        primary={{ label: common.call, icon: 'call', accent: 'green', disabled: !canCall, onPress: ring }}
      />
      <Card>
        <Fact icon="keypad-outline" label={words.extension} value={extension} />
        <Fact
          icon="pulse-outline"
          label={words.status}
          value={presence ? words.presence[presence.state] : words.statusUnknown}
        />
        {!!presence?.since && (
          <Fact icon="time-outline" label={words.statusSince} value={dates.dayAndTime(presence.since)} />
        )}
      </Card>
      {presence?.state === 'offline' && (
        <AppText variant="small" tone="muted" centered>
          {words.offlineHint}
        </AppText>
      )}
    </Page>
  );
}
