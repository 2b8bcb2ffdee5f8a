import type { ReactNode } from 'react';

import { keyOfParticipant, type Participant } from '@/contracts/conferences';

import { ParticipantRow } from './participant-row';

interface ChosenParticipantsProps {
  participants: Participant[];
  onRemove(participant: Participant): void;
}

export function ChosenParticipants({ participants, onRemove }: ChosenParticipantsProps): ReactNode {
  return participants.map((one) => (
    <ParticipantRow key={keyOfParticipant(one)} participant={one} onRemove={() => onRemove(one)} />
  ));
}
