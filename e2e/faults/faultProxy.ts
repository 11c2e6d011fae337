import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'delay',
  'errorBefore',
  'errorAfter',
] as const;
export type Fault = (typeof FAULTS)[number];

const DELAY_MS = 50;

/** Starts a loopback proxy for POST requests that applies `getNextFault`'s result to each. */
export async function startFaultProxy(targetUrl: string, getNextFault: () => Fault | undefined) {
  const forwardRequest = async (request: IncomingMessage, response: ServerResponse) => {
    const fault = getNextFault();
    const body = await buffer(request);
    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'errorBefore') return response.writeHead(503).end('Service Unavailable');
    if (fault === 'delay') await sleep(DELAY_MS);
    const upstream = await fetch(`${targetUrl}${request.url}`, {
      method: 'POST',
      headers: {
        Authorization: request.headers.authorization ?? '',
        'Content-Type': 'application/json',
      },
      body: body.toString(),
    });
    const answer = await upstream.text();
    if (fault === 'dropResponse') return response.destroy();
    if (fault === 'errorAfter') return response.writeHead(504).end('Gateway Timeout');
    return response.writeHead(upstream.status).end(answer);
  };
  const server = createServer((request, response) => {
    forwardRequest(request, response).catch(() => response.writeHead(502).end('Bad Gateway'));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
