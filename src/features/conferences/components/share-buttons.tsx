import type { ReactNode } from 'react';

import { ButtonPair } from '@/components/ui/button-pair/button-pair';
import { Button } from '@/components/ui/button/button';
import type { ButtonProps } from '@/components/ui/button/button.types';
import { useToast } from '@/components/ui/toast/toast';
import type { Conference } from '@/contracts/conferences';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { oneTapOf } from '@/src/domains/conferences/conferences.rules';
import { shareCalendarFile, shareInvitationText } from '@/src/domains/conferences/conferences.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { writeInvitation } from '../conference.words';
import { useMemberName } from '../hooks/use-member-name.hook';

/** The host sends the invitation on. An invitee can put it in their own calendar. */
export function ShareButtons({ conference }: { conference: Conference }): ReactNode {
  const words = useText().conferences;
  const dates = useDates();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const company = useAppSelector(selectCompany);
  const host = useMemberName(conference.hostId);
  const invitation = (): string =>
    writeInvitation(conference, { words, dates, company, hostName: host.name });

  const shareText = async (): Promise<void> => {
    const outcome = await dispatch(shareInvitationText(invitation()));
    if (outcome === 'copied') toast({ fill: 'green', message: words.copied });
  };
  const shareFile = async (): Promise<void> => {
    const { writeCalendarFile } = await import('../calendar-file');
    const place = company.conferenceDialIn ? oneTapOf(conference, company.conferenceDialIn) : undefined;
    await dispatch(shareCalendarFile(writeCalendarFile(conference, invitation(), place)));
  };
  const buttonFor = (
    share: () => Promise<void>,
    face: Pick<ButtonProps, 'icon' | 'label' | 'aria-label'>,
  ): ButtonProps => ({
    ...face,
    look: 'outline',
    onPress: () => share().catch(() => toast({ fill: 'red', message: words.notShared })),
  });

  const asText = buttonFor(shareText, {
    icon: 'share-outline',
    label: words.shareBriefly,
    'aria-label': words.share,
  });
  const asFile = buttonFor(shareFile, { icon: 'calendar-outline', label: words.calendarFile });
  return host.isOwn ? (
    <ButtonPair secondary={asText} primary={asFile} />
  ) : (
    <Button {...asFile} label={words.addToCalendar} />
  );
}
