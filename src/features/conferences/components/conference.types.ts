import type { ShownConference } from '@/src/domains/conferences/conferences.rules';

export interface ConferenceViewProps {
  conference: ShownConference;
  now: number;
}

export interface DetailPartProps {
  conference: ShownConference;
  /** It has ended or was cancelled, so the ways in no longer matter. */
  over: boolean;
}
