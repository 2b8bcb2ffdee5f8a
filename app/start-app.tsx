import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Ports } from '@/src/ports/ports';

import { Root } from './root';
import { startRuntime } from './start-runtime';
import { DOMAINS } from './domains';
import { noticeWordingWiring } from './wiring/notice-wording.wiring';

/** The entry points hand in every port: the release its real adapters, development its stand-ins. */
export function startApp(ports: Ports): void {
  void preventAutoHideAsync();
  const { store } = startRuntime(ports, [noticeWordingWiring, ...DOMAINS]);
  registerRootComponent((): ReactNode => <Root store={store} />);
}
