import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text/app-text';
import { Avatar } from '@/components/ui/avatar/avatar';
import { useStyles } from '@/hooks/use-styles.hook';
import type { Call } from '@/src/domains/calling/calling.types';

import { useCallWords } from '../hooks/use-call-words.hook';
import { useIsRoomy } from './call-frame';
import { callPartyStyles, pulse } from './call-party.styles';
import { CallStatus } from './call-status';

interface CallPartyProps {
  call: Call;
  /** Leaves its room to something else, where the screen is small. */
  crowded?: boolean;
}

const SHORT_NAME_LENGTH = 18;
/** The same for all three lines, so that the name stays the largest. */
const MOST_ENLARGED = 1.5;

function PulsingRing(): ReactNode {
  const styles = useStyles(callPartyStyles);
  return !useReducedMotion() && <Animated.View style={[styles.ring, pulse]} />;
}

export function CallParty({ call, crowded }: CallPartyProps): ReactNode {
  const styles = useStyles(callPartyStyles);
  const { title, detail, avatar } = useCallWords(call);
  const isRoomy = useIsRoomy();
  const isBrief = crowded && !isRoomy;
  const smallVariant = title.length > SHORT_NAME_LENGTH ? 'heading' : 'title';
  const rings = !call.taken || (call.state === 'connecting' && call.ringback !== null);

  return (
    <View style={[styles.party, isRoomy && !crowded && styles.roomy]}>
      {!isBrief && (
        <View style={styles.avatar}>
          {rings && <PulsingRing />}
          <Avatar {...avatar} size={80} />
        </View>
      )}
      <AppText
        role="heading"
        variant={isRoomy ? 'headline' : smallVariant}
        centered
        numberOfLines={isBrief ? 1 : 2}
        maxFontSizeMultiplier={MOST_ENLARGED}
      >
        {title}
      </AppText>
      {!!detail && !isBrief && (
        <AppText tone="muted" centered numberOfLines={2} maxFontSizeMultiplier={MOST_ENLARGED}>
          {detail}
        </AppText>
      )}
      <CallStatus call={call} variant="strong" centered maxFontSizeMultiplier={MOST_ENLARGED} />
    </View>
  );
}
