import type { DeviceNotice, NoticeResponse, NoticeWording, PushGateway } from '@/src/ports/push-gateway.port';

export type AwakePurpose = Parameters<PushGateway['keepAwake']>[0];
export type Respond = (response: NoticeResponse) => void;

/** How one platform shows notices. Its methods are called one at a time. */
export interface NoticeDisplay {
  /** Names the channels and buttons. It comes before all else, and again when the language changes. */
  prepare?(wording: NoticeWording): Promise<unknown>;
  show(notice: DeviceNotice, wording: NoticeWording): Promise<unknown>;
  /** Has the system show it later, also with the app closed. */
  schedule?(notice: DeviceNotice, wording: NoticeWording, at: number): Promise<unknown>;
  dismiss(noticeId: string): Promise<unknown>;
  dismissAll(): Promise<unknown>;
  keepAwake?(purpose: AwakePurpose, wording: NoticeWording): Promise<unknown>;
}
