import { fields, yup } from '../../../common/schemas/fields.js';
import {
  buildPage,
  decodeCursor,
  pageQuerySchema,
} from '../../http/pagination.js';
import { requireCity } from '../cities/queries.js';
import { STAY_NOTICES_JOB_NAME } from './deliverNotices.js';
import { insertStayNotices, listStayCities } from './queries.js';
import { serializeStayCity } from './serializers.js';

const cityCursorSchema = yup.object({
  ownerCount: yup
    .number()
    .integer()
    .min(1)
    .max(Number.MAX_SAFE_INTEGER)
    .required(),
  id: fields.id().required(),
});

const readStayCities = async ({ query }, { db }) => {
  const rows = await listStayCities(db, {
    cursor: decodeCursor(query.cursor, cityCursorSchema),
  });
  return buildPage(rows, {
    serializeRow: serializeStayCity,
    getSortKeys: row => ({ ownerCount: row.ownerCount, id: row.cityId }),
  });
};

const announceOpening = ({ params: { cityId } }, { db, clock, jobQueue }) =>
  db.runTransaction(async transaction => {
    await requireCity(transaction, { cityId });
    await insertStayNotices(transaction, { cityId, now: clock.now() });
    await jobQueue.enqueue(transaction, STAY_NOTICES_JOB_NAME, {});
  });

export const editorRoutes = [
  {
    method: 'GET',
    path: '/v1/editor/stays',
    access: 'editor',
    query: pageQuerySchema,
    handle: readStayCities,
  },
  {
    method: 'PUT',
    path: '/v1/editor/stays/:cityId/announcement',
    access: 'editor',
    handle: announceOpening,
  },
];
