import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves dist/ on a free loopback port, as a plain file server would. */
export async function serveDist(folder = 'dist') {
  const server = createServer(sirv(folder, { dev: true }));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
