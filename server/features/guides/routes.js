import { NotFoundError } from '../../http/errors.js';
import { findGuideReader, listFeaturedCities } from './queries.js';
import { serializeGuideSummary } from './serializers.js';

const listGuides = async (_input, { db }) => ({
  cities: (await listFeaturedCities(db)).map(serializeGuideSummary),
});

const sendGuide = async (
  { user, params: { cityId }, request, response },
  { guideCache },
) => {
  const canPreview = user.role === 'editor' && user.status === 'active';
  if (!user.isGuideFeatured && !canPreview) throw new NotFoundError('Guide');

  const { version, bodies } = await guideCache.getGuide({
    cityId,
    guideVersion: user.guideVersion,
  });
  response.set({ ETag: `W/"${version}"`, Vary: 'Accept-Encoding' });
  // request.fresh is false for clients that add Cache-Control: no-cache to a conditional request.
  if (request.headers['if-none-match']?.includes(version)) {
    response.status(304).end();
    return;
  }
  const encoding = ['br', 'gzip'].find(name => request.acceptsEncodings(name));
  if (encoding) response.set('Content-Encoding', encoding);
  response.type('json').end(bodies[encoding ?? 'identity']);
};

export const routes = [
  { method: 'GET', path: '/v1/guides', access: 'account', handle: listGuides },
  {
    method: 'GET',
    path: '/v1/guides/:cityId',
    access: 'account',
    findUser: findGuideReader,
    handle: sendGuide,
  },
];
