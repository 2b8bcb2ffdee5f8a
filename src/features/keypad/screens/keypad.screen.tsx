import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { startTransition, useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/badge/badge';
import type { TabRoutes } from '@/constants/routes';
import { formatNumber } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectAccount, selectCompany } from '@/src/domains/account/account.selectors';
import { playKey, prepareToCall, readDialled } from '@/src/domains/calling/calling.service';
import { DialPad, PadAction } from '@/src/domains/calling/components/dial-pad';
import { usePlaceCall } from '@/src/domains/calling/components/use-place-call.hook';
import { selectLastDialled } from '@/src/domains/history/history.selectors';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { Destination } from '../components/destination';
import { NumberField } from '../components/number-field';
import { Suggestions } from '../components/suggestions';
import { useTypedNumber } from '../hooks/use-typed-number.hook';
import { keypadStyles } from './keypad.styles';

/** Under this height, as on a phone held sideways, the pad stands beside the number. */
const STACKED_HEIGHT = 520;
const LONG_PRESS = { '0': '+', '*': ',' };

export function KeypadScreen(): ReactNode {
  const styles = useStyles(keypadStyles);
  const { calls, common } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Keypad'>>();
  const given = useRoute<RouteProp<TabRoutes, 'Keypad'>>().params?.number;
  const { region } = useAppSelector(selectCompany);
  const { callerIdNumber } = useAppSelector(selectAccount);
  const lastNumber = useAppSelector(selectLastDialled)?.peerNumber;
  const { call, canCall } = usePlaceCall();
  const [typed, edit] = useTypedNumber();
  const dialled = useMemo(() => dispatch(readDialled(typed)), [dispatch, typed]);
  const callerId = useMemo(() => formatNumber(callerIdNumber, region), [callerIdNumber, region]);
  const { width, height } = useWindowDimensions();
  const isLow = width > height && height < STACKED_HEIGHT;
  const fill = useCallback((text: string) => edit({ type: 'set', text }), [edit]);

  useEffect(() => {
    if (given === undefined) return;
    fill(given);
    navigation.setParams({ number: undefined });
  }, [fill, given, navigation]);

  useEffect(() => {
    if (typed) dispatch(prepareToCall());
  }, [dispatch, typed]);

  const press = useCallback(
    (key: string) => {
      dispatch(playKey(key));
      edit({ type: 'key', key });
    },
    [dispatch, edit],
  );

  const dial = async (): Promise<void> => {
    // Clearing the field is not urgent, and must not be drawn ahead of the call's request.
    if (await call(typed)) startTransition(() => fill(''));
  };

  const pad = (
    <DialPad onKey={press} longPress={LONG_PRESS}>
      <PadAction
        icon="refresh"
        label={calls.keypad.redial}
        disabled={!lastNumber || typed !== ''}
        onPress={() => fill(formatNumber(lastNumber ?? '', region))}
      />
      <PadAction
        icon="call"
        fill="green"
        label={common.call}
        disabled={!canCall && dialled.kind !== 'emergency'}
        onPress={dial}
      />
      <PadAction
        icon="backspace-outline"
        label={calls.keypad.erase}
        disabled={typed === ''}
        onPress={() => edit({ type: 'erase' })}
        onLongPress={() => fill('')}
      />
    </DialPad>
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={styles.page}
      contentContainerStyle={isLow ? styles.sideBySide : styles.column}
    >
      <View style={isLow ? styles.displayBeside : styles.display}>
        <Suggestions typed={typed} dialled={dialled} onFill={fill} />
        <View style={styles.readout}>
          <NumberField typed={typed} onEdit={edit} onSubmit={dial} />
          <Destination dialled={dialled} />
          <Badge icon="business" label={calls.keypad.callerId(callerId)} />
        </View>
      </View>
      {isLow ? <View style={styles.padBeside}>{pad}</View> : pad}
      {!isLow && <View style={styles.bottom} />}
    </ScrollView>
  );
}
