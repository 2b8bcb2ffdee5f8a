import { act, fireEvent, screen } from '@testing-library/react-native';

import { Inert } from '@/components/ui/inert/inert';
import { selectCallScreenShown } from '@/src/domains/calling/calling.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { SCREENS_WAIT_MS } from '@/src/domains/shared/create-store';
import { CallBar, CallDetailScreen, CallOverlay } from '@/src/features/calls';

import { pass, startPhone } from '../../support/calling-phone';
import { renderScreens } from '../../support/render-screens';

export const button = (name) => screen.getByRole('button', { name });

/** Does something outside the screens, and lets them catch up. */
export async function happen(action, ms = 0) {
  let result;
  await act(async () => {
    result = action();
    await pass(ms);
  });
  return result;
}

export async function tap(...names) {
  for (const name of names) await happen(() => void fireEvent.press(button(name)), SCREENS_WAIT_MS);
}

/** Draws a tab under the call screens, as the shell does. */
export async function showPhone(Tab, { params = undefined, ...options } = {}) {
  jest.useFakeTimers();
  const phone = await startPhone(options);
  function Shell() {
    return (
      <>
        <Inert when={useAppSelector(selectCallScreenShown)}>
          <CallBar />
          <Tab />
        </Inert>
        <CallOverlay />
      </>
    );
  }
  const { navigation } = await renderScreens(
    phone,
    { Tab: Shell, CallDetail: CallDetailScreen, Client: () => null },
    params,
  );
  return { ...phone, navigation };
}
