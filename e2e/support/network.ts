import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';

type RestoreRoute = () => Promise<void>;
type RouteHandler = Parameters<Page['route']>[1];

/** `route` is a method and a path, for example "POST /flows/*\/submit". "*" matches one segment. */
async function interceptRoute(page: Page, route: string, handle: RouteHandler) {
  const [method, path] = route.split(' ');
  const urlPattern = new RegExp(`^${API_URL}${path.replaceAll('*', '[^/?]+')}(\\?|$)`);
  const handleMethod: RouteHandler = (intercepted, request) =>
    request.method() === method ? handle(intercepted, request) : intercepted.fallback();
  await page.route(urlPattern, handleMethod);
  return () => page.unroute(urlPattern, handleMethod);
}

export function stubRoute(page: Page, route: string, json: unknown, status = 200) {
  const headers = { 'access-control-allow-origin': '*' };
  return interceptRoute(page, route, (intercepted) =>
    intercepted.fulfill({ status, headers, json }),
  );
}

export function failRoute(page: Page, route: string, status = 500, code = 'internal_error') {
  return stubRoute(page, route, { code, message: code }, status);
}

/** Leaves each request to `route` unanswered. */
export function hangRoute(page: Page, route: string): Promise<RestoreRoute> {
  return interceptRoute(page, route, () => {});
}

/** Lets the server process each request to `route`, and drops its response. */
export function dropResponse(page: Page, route: string): Promise<RestoreRoute> {
  return interceptRoute(page, route, async (intercepted) => {
    await intercepted.fetch();
    await intercepted.abort();
  });
}

/** NetInfo reads `navigator.onLine` and checks the server when the connection reports a change. */
function reportConnectionChange(page: Page): Promise<void> {
  return page.evaluate('void navigator.connection.dispatchEvent(new Event("change"))');
}

/**
 * Makes the API unreachable, and waits for the Offline banner. The preview itself stays reachable,
 * so `page.reload()` is an offline cold start.
 */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (intercepted) => intercepted.abort('internetdisconnected'));
  await reportConnectionChange(page);
  await expect(
    page
      .getByText(/^Offline/)
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute(`${API_URL}/**`);
  await reportConnectionChange(page);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
}

/** Waits until the stored cache contains `text`, so that a reload finds it. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cache/queries')))
    .toContain(text);
}
