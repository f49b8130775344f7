import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { buildGuide } from './buildGuide.js';
import { getFirstCoveredDay } from './compileHours.js';

const MAX_CACHE_BYTES = 48 * 1024 * 1024;
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const encodeGuide = async guide => {
  // The version is also in the body, so the phone stores it atomically with the content.
  const version = createHash('sha256')
    .update(JSON.stringify(guide))
    .digest('base64url');
  const identity = Buffer.from(JSON.stringify({ version, ...guide }));
  const [br, gzip] = await Promise.all([
    promisify(zlib.brotliCompress)(identity, BROTLI_OPTIONS),
    promisify(zlib.gzip)(identity),
  ]);
  return { version, bodies: { br, gzip, identity } };
};

/** Serializes and compresses each guide once per database version. Concurrent misses share one build. */
export const createGuideCache = context => {
  const cache = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ bodies }) =>
      bodies.br.length + bodies.gzip.length + bodies.identity.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: cityId }) =>
      encodeGuide(await buildGuide(context, cityId)),
  });
  return {
    getGuide: ({ cityId, guideVersion }) =>
      cache.fetch(
        `${cityId}:${guideVersion}:${getFirstCoveredDay(context.clock.now())}`,
        { context: cityId },
      ),
  };
};
