import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const REPLIES = {
  answer: (response) => response.writeHead(204).end(),
  refuse: (response) => response.writeHead(403).end(),
  hangUp: (response) => response.destroy(),
  hang: () => {},
};

// A server on loopback that keeps each request's body, and replies as it is told.
export async function startAnalyticsServer() {
  const bodies = [];
  let reply = REPLIES.answer;
  const server = createServer(async (request, response) => {
    const replyToThis = reply;
    bodies.push(await json(request));
    server.emit('body');
    replyToThis(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    bodies,
    lastEvents: () => bodies.at(-1).reports.map((report) => report.event),
    nextBody: () => once(server, 'body'),
    will(name) {
      reply = REPLIES[name];
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
