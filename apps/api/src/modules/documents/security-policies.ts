const BASE_DIRECTIVES = [
  "default-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];

/** WebKit wraps the bytes in a generated document with an inline-styled `<embed>` or `<img>`. */
export const CONTENT_POLICY = [
  ...BASE_DIRECTIVES,
  "object-src 'self'",
  "img-src 'self'",
  "style-src 'unsafe-inline'",
].join('; ');

export const VIEWER_POLICY = [
  ...BASE_DIRECTIVES,
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self'",
  "connect-src 'self'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "style-src 'self'",
].join('; ');
