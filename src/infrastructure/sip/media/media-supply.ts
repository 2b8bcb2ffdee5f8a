import { MINUTE_MS } from '@/contracts/limits';

import type { WebRtc } from '../platform.types';
import type { IceServers } from './ice-gathering';
import { MediaPath } from './media-path';

/** A spare path holds a TURN allocation and keeps the radio awake. */
const SPARE_MS = MINUTE_MS;

/** Hands out media paths, one of which may have gathered ahead. */
export class MediaSupply {
  private iceServers: IceServers = [];
  private spare: MediaPath | null = null;
  private expiry?: ReturnType<typeof setTimeout>;

  constructor(private readonly webRtc: WebRtc) {}

  configure(iceServers: IceServers): void {
    if (JSON.stringify(iceServers) === JSON.stringify(this.iceServers)) return;
    this.iceServers = iceServers;
    this.refresh();
  }

  prepare(): void {
    clearTimeout(this.expiry);
    this.expiry = setTimeout(() => this.discard(), SPARE_MS);
    this.spare ??= this.gather();
  }

  /** What was gathered may belong to another network. */
  refresh(): void {
    this.spare?.close();
    this.spare &&= this.gather();
  }

  take(): MediaPath {
    const { spare } = this;
    clearTimeout(this.expiry);
    this.spare = null;
    if (spare && !spare.foundNoRoute) return spare;
    spare?.close();
    return this.create();
  }

  create(): MediaPath {
    return new MediaPath(this.webRtc, this.iceServers);
  }

  discard(): void {
    this.take().close();
  }

  private gather(): MediaPath {
    const path = this.create();
    path.prepareOffer();
    return path;
  }
}
