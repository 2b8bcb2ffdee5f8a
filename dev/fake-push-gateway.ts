import type { DeviceNotice, NoticeResponse, NoticeWording, PushGateway } from '@/src/ports/push-gateway.port';
import type { Listener } from '@/src/ports/subscription';

export interface RecordedNotice {
  notice: DeviceNotice;
  at: number | undefined;
  words: ReturnType<NoticeWording['describe']> | undefined;
}

export interface FakePushGateway extends PushGateway {
  token: string | null;
  awakeFor: 'line' | 'call' | null;
  /** Shown or scheduled, and not dismissed. */
  notices: RecordedNotice[];
  respond(response: NoticeResponse): void;
}

/** Keeps notices in a list. Given a real gateway, it passes everything on, so that a person sees them too. */
export function createFakePushGateway(display?: PushGateway): FakePushGateway {
  let wording: NoticeWording | undefined;
  let listening: Listener<NoticeResponse> | null = null;
  const waiting: NoticeResponse[] = [];
  const others = (id: string): RecordedNotice[] => gateway.notices.filter(({ notice }) => notice.id !== id);

  const gateway: FakePushGateway = {
    token: null,
    awakeFor: null,
    notices: [],
    async registerToken(token) {
      gateway.token = token;
      await display?.registerToken(token);
    },
    async unregisterToken() {
      Object.assign(gateway, { token: null, notices: [] });
      await display?.unregisterToken();
    },
    setWording(given) {
      wording = given;
      display?.setWording(given);
    },
    async show(notice, at) {
      gateway.notices = [...others(notice.id), { notice, at, words: wording?.describe(notice) }];
      await display?.show(notice, at);
    },
    async dismiss(id) {
      gateway.notices = others(id);
      await display?.dismiss(id);
    },
    async keepAwake(purpose) {
      gateway.awakeFor = purpose;
      await display?.keepAwake(purpose);
    },
    onResponse(listener) {
      listening = listener;
      waiting.splice(0).forEach((response) => listener(response));
      const stopDisplay = display?.onResponse(listener);
      return () => {
        listening = null;
        stopDisplay?.();
      };
    },
    respond(response) {
      if (listening) listening(response);
      else waiting.push(response);
    },
  };
  return gateway;
}
