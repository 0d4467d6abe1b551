import { afterAll, inject } from 'vitest';
import { startServer, type ServerOptions } from './server';

/** A server for one test file: `const server = await serverForFile()` at its top. */
export async function serverForFile(options?: ServerOptions) {
  const server = await startServer(inject('engine'), options);
  afterAll(() => server.close());
  return server;
}
