import { MAX_SEARCH_LENGTH } from '../../../common/limits.js';
import {
  dealActivationSchema,
  dealSchema,
} from '../../../common/schemas/deals.js';
import { fields } from '../../../common/schemas/fields.js';
import { InputError, NotFoundError } from '../../http/errors.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { requireCity } from '../cities/queries.js';
import { isExpired } from './expiry.js';
import {
  deleteDeal,
  findEditorDeal,
  getEditorDealPage,
  updateDealActivation,
  upsertDeal,
} from './queries.js';
import { serializeEditorDeal } from './serializers.js';

const readDeals = ({ query }, { db }) =>
  getEditorDealPage(db, { searchText: query.q, cursor: query.cursor });

const saveDeal = ({ params: { dealId }, body }, { db, clock }) =>
  db.runTransaction(async transaction => {
    const now = clock.now();
    const { cityId, validUntil } = body;
    const { timeZone } = await requireCity(transaction, { cityId });
    const storedDeal = await findEditorDeal(transaction, { dealId });
    // An expired deal stays editable while its date is unchanged.
    const isNewDate = validUntil !== storedDeal?.validUntil;
    if (isNewDate && isExpired({ validUntil, timeZone }, now))
      throw new InputError({ validUntil: { code: 'dealDateInPast' } });
    await upsertDeal(transaction, { ...body, dealId, now });
    const deal = await findEditorDeal(transaction, { dealId });
    return { deal: serializeEditorDeal(deal) };
  });

const setDealActivation = async ({ params: { dealId }, body }, { db }) => {
  const deal = await updateDealActivation(db, { dealId, active: body.active });
  if (!deal) throw new NotFoundError('Deal');
};

const removeDeal = async ({ params: { dealId } }, { db }) => {
  await deleteDeal(db, { dealId });
};

export const editorRoutes = [
  {
    method: 'GET',
    path: '/v1/editor/deals',
    access: 'editor',
    query: pageQuerySchema.shape({
      q: fields.line(MAX_SEARCH_LENGTH).default(''),
    }),
    handle: readDeals,
  },
  {
    method: 'PUT',
    path: '/v1/editor/deals/:dealId',
    access: 'editor',
    body: dealSchema,
    handle: saveDeal,
  },
  {
    method: 'PUT',
    path: '/v1/editor/deals/:dealId/active',
    access: 'editor',
    body: dealActivationSchema,
    handle: setDealActivation,
  },
  {
    method: 'DELETE',
    path: '/v1/editor/deals/:dealId',
    access: 'editor',
    handle: removeDeal,
  },
];
