import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

import { PREVIEW_PORT } from './browserOptions';

/** Serves the production browser build, and resolves with the function that stops the server. */
export default async function startPreviewServer() {
  const server = createServer(sirv('dev/dist')).listen(PREVIEW_PORT, 'localhost');
  await once(server, 'listening');
  return () => void server.close();
}
