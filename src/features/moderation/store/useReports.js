import { createPagedResource } from '../../../services/pagedResource';
import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

// The scope is memory, so that notes and quoted messages are never stored on an editor's phone.

/** The key is reports, suspensions or moderation-actions. */
export const useModerationList = createPagedResource({
  name: 'moderationLists',
  scope: 'memory',
  loadPage: (listName, cursor) =>
    getApi().get(`/v1/editor/${listName}`, { params: { cursor } }),
});

export const useReport = createResource({
  name: 'reports',
  scope: 'memory',
  load: reportId => getApi().get(`/v1/editor/reports/${reportId}`),
});

export const decideReport = async (reportId, decision) => {
  try {
    await getApi().put(`/v1/editor/reports/${reportId}/decision`, decision);
  } finally {
    // Also after a refusal, which means that another editor or the member acted first.
    await Promise.all([
      useReport.refresh(reportId),
      useModerationList.refresh('reports'),
    ]);
  }
};

export const reinstateMember = memberId =>
  getApi().delete(`/v1/editor/suspensions/${memberId}`);
