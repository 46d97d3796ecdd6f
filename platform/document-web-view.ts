/** `expired` is the API's 410; `failed` is any other cause. The viewer page posts the same values. */
export type DocumentLoadFailure = 'expired' | 'failed';

export interface DocumentWebViewProps {
  url: string;
  /** Called when `url` has loaded. A failure can still follow. */
  onLoad(): void;
  onFailure(failure: DocumentLoadFailure): void;
}
