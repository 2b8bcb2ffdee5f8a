import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Banner } from '@/components/ui/banner/banner';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { LIMITS } from '@/contracts/limits';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';
import { selectDraft } from '@/src/domains/messaging/messaging.selectors';
import { sendMessage } from '@/src/domains/messaging/messaging.service';
import { draftChanged } from '@/src/domains/messaging/messaging.slice';
import { useFailureWords } from '@/src/domains/shared/components/use-failure-words.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import type { Peer } from '../hooks/use-peer.hook';
import { composerStyles } from './composer.styles';
import { hasDeskKeyboard, isSendKey } from './desk-keyboard';

const COUNTED_FROM = 0.9 * LIMITS.messageLength;

export function Composer({ peer, onSent }: { peer: Peer; onSent(): void }): ReactNode {
  const styles = useStyles(composerStyles);
  const { colors, mode } = useTheme();
  const words = useText().chat;
  const dispatch = useAppDispatch();
  const explain = useFailureWords(words.failures);
  const input = useRef<TextInput>(null);
  const draft = useAppSelector((state) => selectDraft(state, peer.id));
  const [failure, setFailure] = useState<string | null>(null);

  // The input has no maxLength, which would cut a paste short without a word.
  const { length } = draft.trim();
  const tooLong = length > LIMITS.messageLength;
  const canSend = length > 0 && !tooLong && !peer.left;
  const problem = tooLong ? words.tooLong(length) : failure;

  const send = (): void => {
    if (!canSend) return;
    setFailure(null);
    input.current?.focus();
    dispatch(sendMessage(peer.id, draft)).then(onSent, (error) => setFailure(explain(error)));
  };

  return (
    <View style={styles.bar}>
      {peer.left && <Banner message={words.peerLeft(peer.name)} />}
      {!!problem && <Banner fill="red" message={problem} />}
      {!tooLong && length >= COUNTED_FROM && (
        <AppText variant="caption" tone="muted" numeric style={styles.length}>
          {words.length(length)}
        </AppText>
      )}
      {(!peer.left || draft !== '') && (
        <View style={styles.line}>
          <TextInput
            ref={input}
            multiline
            aria-label={words.message}
            placeholder={words.placeholder}
            placeholderTextColor={colors.text.muted}
            keyboardAppearance={mode}
            maxFontSizeMultiplier={2}
            autoFocus={hasDeskKeyboard()}
            value={draft}
            onChangeText={(text) => dispatch(draftChanged({ peerId: peer.id, text }))}
            onKeyPress={(event) => {
              if (!isSendKey(event)) return;
              event.preventDefault();
              send();
            }}
            style={styles.input}
          />
          <IconButton round fill="brand" icon="send" label={words.send} disabled={!canSend} onPress={send} />
        </View>
      )}
    </View>
  );
}
