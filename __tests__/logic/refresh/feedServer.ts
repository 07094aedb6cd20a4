import { once } from 'node:events';
import { createServer } from 'node:http';

/** A loopback server for a test file. The function returned gives an address for each handler. */
export function setUpFeedServer() {
  const handlers = [];
  const server = createServer((request, response) => handlers[request.url.slice(1)](response));

  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  return (handler) => `http://127.0.0.1:${server.address().port}/${handlers.push(handler) - 1}`;
}
