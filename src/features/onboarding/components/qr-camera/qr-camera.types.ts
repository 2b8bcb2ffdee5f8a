export interface QrCameraProps {
  hint: string;
  /** A code that stays in view is reported again only after a pause. */
  onRead(content: string): void;
  onFailure(): void;
}
