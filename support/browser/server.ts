import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import serveFiles from 'serve-handler';

/** Serves the web build on a free loopback port. */
export async function serveBuild(): Promise<{ origin: string; stop: () => void }> {
  const server = createServer((request, response) => void serveFiles(request, response, { public: 'dist' }));
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
