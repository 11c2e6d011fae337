import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'delay',
  'timeout',
  'errorBefore',
  'errorAfter',
] as const;
export type Fault = (typeof FAULTS)[number];

const DELAY_MS = 50;
/** A request that timed out reaches the server this much later, after its retry and newer writes. */
const LATE_DELIVERY_MS = 300;

/** Starts a loopback proxy for POST requests that applies `getNextFault`'s result to each. */
export async function startFaultProxy(targetUrl: string, getNextFault: () => Fault | undefined) {
  const forwardRequest = async (request: IncomingMessage, response: ServerResponse) => {
    const fault = getNextFault();
    const body = await buffer(request);
    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'errorBefore') return response.writeHead(503).end('Service Unavailable');
    if (fault === 'delay') await sleep(DELAY_MS);
    if (fault === 'timeout') {
      response.destroy();
      await sleep(LATE_DELIVERY_MS);
    }
    const upstream = await fetch(`${targetUrl}${request.url}`, {
      method: 'POST',
      headers: {
        Authorization: request.headers.authorization ?? '',
        'Content-Type': 'application/json',
      },
      body: body.toString(),
    });
    const responseBody = await upstream.text();
    if (fault === 'dropResponse') return response.destroy();
    if (fault === 'errorAfter') return response.writeHead(504).end('Gateway Timeout');
    return response.writeHead(upstream.status).end(responseBody);
  };
  const forwardings: Promise<unknown>[] = [];
  const server = createServer((request, response) => {
    forwardings.push(
      forwardRequest(request, response).catch(() => response.writeHead(502).end('Bad Gateway')),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Disconnects the clients. Their requests still reach the server. */
    closeConnections: () => server.closeAllConnections(),
    /** Resolves once every request has been forwarded. */
    async stop() {
      server.close().closeAllConnections();
      await Promise.all(forwardings);
    },
  };
}
