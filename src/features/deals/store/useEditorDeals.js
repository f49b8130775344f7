import { createPagedResource } from '../../../services/pagedResource';
import { getApi } from '../../../services/runtime';

const DEALS_PATH = '/v1/editor/deals';

/** Keyed by search text. It has every code, so it is not stored on the phone. */
export const useEditorDeals = createPagedResource({
  name: 'editorDeals',
  scope: 'memory',
  loadPage: (searchText, cursor) =>
    getApi().get(DEALS_PATH, { params: { q: searchText, cursor } }),
});

export const saveDeal = async (dealId, values) => {
  const { deal: savedDeal } = await getApi().put(
    `${DEALS_PATH}/${dealId}`,
    values,
  );
  await useEditorDeals.updateItems(deals =>
    deals.some(deal => deal.id === dealId)
      ? deals.map(deal => (deal.id === dealId ? savedDeal : deal))
      : [savedDeal, ...deals],
  );
};

export const setDealActivation = async (dealId, active) => {
  await getApi().put(`${DEALS_PATH}/${dealId}/active`, { active });
  await useEditorDeals.updateItems(deals =>
    deals.map(deal => (deal.id === dealId ? { ...deal, active } : deal)),
  );
};

export const deleteDeal = async dealId => {
  await getApi().delete(`${DEALS_PATH}/${dealId}`);
  await useEditorDeals.updateItems(deals =>
    deals.filter(deal => deal.id !== dealId),
  );
};
