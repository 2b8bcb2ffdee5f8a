import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { KeyboardSpace } from '@/components/ui/keyboard-space/keyboard-space';
import type { AppStore } from '@/src/domains/shared/scope';

import { AlertToasts } from './shell/alert-toasts';
import { Gate } from './shell/gate';
import { Look } from './shell/look';

export function Root({ store }: { store: AppStore }): ReactNode {
  return (
    <Provider store={store}>
      <Look>
        <AlertToasts />
        <KeyboardSpace>
          <Gate />
        </KeyboardSpace>
      </Look>
    </Provider>
  );
}
