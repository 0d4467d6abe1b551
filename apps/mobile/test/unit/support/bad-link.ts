import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';

type Mischief = 'lose_reply' | 'portal' | 'cut_short' | Promise<unknown>;

/** Stands between the app and a test server on loopback, and misbehaves on request. */
export async function badLink(apiUrl: string) {
  const sockets = new Set<Socket>();
  const link = {
    url: '',
    up: true,
    webSockets: true,
    /** A promise holds the reply back until it settles. */
    mischief: (_call: string): Mischief | undefined => undefined,
    seen: [] as { call: string; status: number; authorization?: string }[],
    cut() {
      link.up = false;
      sockets.forEach((socket) => socket.destroy());
    },
    close() {
      link.cut();
      server.close();
    },
  };

  async function relay(request: IncomingMessage, response: ServerResponse) {
    const { method, url, headers } = request;
    const call = `${method} ${url}`;
    const mischief = link.mischief(call);
    if (mischief === 'portal') return response.end('<html>Recharge now</html>');

    const sent = await buffer(request);
    const reply = await fetch(apiUrl + url, {
      method,
      headers: { ...headers, 'accept-encoding': 'identity' } as Record<string, string>,
      body: sent.length > 0 ? sent : undefined,
    });
    const body = await reply.text();
    link.seen.push({ call, status: reply.status, authorization: headers.authorization });
    if ((await mischief) === 'lose_reply') return response.destroy();
    const kept = [...reply.headers].filter(([name]) => name !== 'content-length');
    response.writeHead(reply.status, kept.flat());
    response.end(mischief === 'cut_short' ? body.slice(0, -5) : body);
  }

  const server = createServer(
    (request, response) => void relay(request, response).catch(() => response.destroy()),
  );
  server.on('connection', (socket) => {
    if (!link.up) return void socket.destroy();
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  server.on('upgrade', ({ url, headers }, phone) => {
    if (!link.webSockets) return void phone.destroy();
    const api = connect(Number(new URL(apiUrl).port), '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    api.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    api.pipe(phone).pipe(api);
    for (const event of ['error', 'close']) {
      api.on(event, () => phone.destroy());
      phone.on(event, () => api.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  link.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return link;
}
