import type { RequestHandler } from 'express';

const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "style-src 'self' 'unsafe-inline'",
  "script-src 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Turns away other sites' pages, and names that were rebound to loopback. */
export const ownPagesOnly: RequestHandler = (request, response, next) => {
  const { host = '', origin } = request.headers;
  const port = request.socket.localPort;
  const ours = [`127.0.0.1:${port}`, `localhost:${port}`].includes(host);
  if (!ours || (origin !== undefined && origin !== `http://${host}`)) {
    response.sendStatus(403);
    return;
  }
  response.set({
    'Content-Security-Policy': CONTENT_POLICY,
    'Cross-Origin-Resource-Policy': 'same-origin',
    'X-Content-Type-Options': 'nosniff',
  });
  next();
};
