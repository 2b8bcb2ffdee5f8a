import { reasonOf } from '@/contracts/failures';
import { SECOND_MS } from '@/contracts/limits';
import type { PermissionKind } from '@/src/ports/device.port';

import { selectAccount, selectCompany, selectLineSettings } from '../account/account.selectors';
import { refreshLineSettings } from '../account/session.service';
import { selectLiveCalls, selectOnCall } from '../calling/calling.selectors';
import type { Thunk } from '../shared/store.types';
import { selectLineCondition } from './diagnostics.selectors';
import { measureEcho, pollUntil } from './echo-call';
import {
  CHECKS,
  VERDICTS,
  type Check,
  type CheckResult,
  type Finding,
  type LineTestResults,
} from './line-test.rules';

const CONNECT_WITHIN_MS = 5 * SECOND_MS;

type Probe = (signal: AbortSignal) => Thunk<Promise<CheckResult>>;

const permissionProbe =
  (kind: PermissionKind, allowed: Finding, blocked: Finding): Probe =>
  () =>
  async (_dispatch, _getState, ports) => ({
    finding: (await ports.permissions.check(kind)) === 'granted' ? allowed : blocked,
  });

const PROBES: Record<Check, Probe> = {
  microphone: permissionProbe('microphone', 'microphoneAllowed', 'microphoneBlocked'),
  notifications: permissionProbe('notifications', 'notificationsAllowed', 'notificationsBlocked'),

  server: () => async (dispatch) => {
    const askedAt = Date.now();
    try {
      await dispatch(refreshLineSettings());
      return { finding: 'serverAnswers', figures: { ms: Date.now() - askedAt } };
    } catch (error) {
      return {
        finding: ['denied', 'signed_out'].includes(reasonOf(error)) ? 'serverRefuses' : 'serverUnreachable',
      };
    }
  },

  registration: (signal) => async (_dispatch, getState, ports) => {
    const isTrying = (): boolean => ['connecting', 'retrying'].includes(selectLineCondition(getState()));
    ports.engine.checkConnection();
    await pollUntil(() => signal.aborted || !isTrying(), CONNECT_WITHIN_MS);
    return { finding: signal.aborted ? 'connecting' : selectLineCondition(getState()) };
  },

  echo:
    (signal) =>
    async (_dispatch, getState, { engine, audio, device }) => {
      const hasCall = (): boolean => selectLiveCalls(getState()).length > 0;
      if (VERDICTS[selectLineCondition(getState())] === 'failed') return { finding: 'echoNeedsLine' };
      if (hasCall()) return { finding: 'echoDuringCall' };

      const echo = { callId: device.newId(), number: selectCompany(getState()).serviceCodes.echo };
      audio.setInCall(true);
      try {
        return await measureEcho(engine, echo, () => signal.aborted || hasCall());
      } finally {
        audio.setInCall(selectOnCall(getState()));
      }
    },
};

export const runLineTest =
  (onResult: (check: Check, result: CheckResult) => void, signal: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch) => {
    for (const check of CHECKS) {
      const result = await dispatch(PROBES[check](signal));
      if (signal.aborted) return;
      onResult(check, result);
    }
  };

/** The report names its fields one by one, so that no password, token or TURN credential can slip in. */
export const shareLineReport =
  (summary: string, results: LineTestResults): Thunk<Promise<'shared' | 'copied'>> =>
  (_dispatch, getState, { sharing, device }) => {
    const { domain, extension } = selectAccount(getState());
    const { socketUrl, iceServers } = selectLineSettings(getState());
    const details = {
      testedAt: new Date().toISOString(),
      platform: device.platform,
      domain,
      extension,
      phoneSystem: new URL(socketUrl).host,
      iceServers: iceServers.flatMap((server) => server.urls),
      results,
    };
    return sharing.shareText(`${summary}\n\n${JSON.stringify(details, null, 2)}`);
  };
