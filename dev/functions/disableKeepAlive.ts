import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

/**
 * With `--inspect-functions`, the emulator names the target function over IPC and then sends the request over
 * HTTP. On a reused connection the request can be read first, and the previous function then handles it.
 */
export function disableKeepAlive(): void {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('connection', 'close');
  });
}
