import { API_HEADER } from '../../../common/apiHeader.js';

const UNAVAILABLE_RESPONSE = {
  status: 503,
  headers: { [API_HEADER]: '1' },
  json: { error: { code: 'unavailable', message: 'Service unavailable' } },
};

/** Answers GET requests that match `urlPattern` with 503. Resolves to a function that restores them. */
export const failReads = async ({ page }, urlPattern = '**/v1/**') => {
  await page.route(urlPattern, route =>
    route.request().method() === 'GET'
      ? route.fulfill(UNAVAILABLE_RESPONSE)
      : route.fallback(),
  );
  return () => page.unroute(urlPattern);
};
