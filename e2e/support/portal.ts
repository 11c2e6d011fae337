import { expect, type Page } from '@playwright/test';
import { readSignInCode, type Person } from './site';
import type { Stack } from './stack';

export function waitUntilLive(portal: Page) {
  return expect(portal.getByText('Live', { exact: true })).toBeVisible();
}

/** Signs in with an e-mailed code, from a form that already holds the address of `staff`. */
export async function signInAgain(portal: Page, stack: Stack, staff: Person) {
  await portal.getByRole('button', { name: 'Send code' }).click();
  await portal.getByLabel('Six-digit code').fill(await readSignInCode(stack, staff.email));
  await portal.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Replaces the Notification API, which headless Chromium denies, and collects what is shown. */
export async function installNotificationFake(
  page: Page,
  shown: string[],
  permission: NotificationPermission = 'default',
) {
  await page.exposeFunction('recordNotification', (text: string) => shown.push(text));
  await page.addInitScript(`
    globalThis.Notification = class {
      static permission = '${permission}';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) { recordNotification(title + '. ' + body); }
      close() {}
    };`);
}

/**
 * Answers the socket's handshake in place of the server, which pings in real time, so that the
 * socket stays connected while the page's clock runs ahead. Returns a function that sends an event.
 */
export async function installSocketFake(page: Page) {
  let sendPacket: (packet: string) => void;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    sendPacket = (packet) => socket.send(packet);
    const handshake = { sid: 'engine', upgrades: [], pingInterval: 86_400_000, pingTimeout: 1 };
    socket.send(`0${JSON.stringify(handshake)}`);
    socket.onMessage(
      (packet) => String(packet).startsWith('40') && socket.send('40{"sid":"socket"}'),
    );
  });
  return (event: string, ids: object) => sendPacket(`42${JSON.stringify([event, ids])}`);
}
