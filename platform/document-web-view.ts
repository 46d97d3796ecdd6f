export interface DocumentWebViewProps {
  url: string;
  onHttpError(statusCode: number): void;
}
