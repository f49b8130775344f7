import { useState } from 'react';
import {
  CATEGORIES_BY_SECTION,
  SECTIONS,
} from '../../../../common/guideTaxonomy';
import { createPagedResource } from '../../../services/pagedResource';
import { createResource } from '../../../services/resource';
import { queryCity } from './useEditorCities';

export const useCandidatePages = createPagedResource({
  name: 'candidates',
  scope: 'memory',
  loadPage: (key, cursor) =>
    queryCity('/candidates', { ...JSON.parse(key), cursor }),
});

const useCandidateCounts = createResource({
  name: 'candidateCounts',
  scope: 'memory',
  load: async key =>
    (await queryCity('/candidate-counts', JSON.parse(key))).counts,
});

/** Searches a city's place source. Without a `section`, it shows the one with the most matches. */
export const useCandidates = ({ cityId, query, section, category }) => {
  const countsResource = useCandidateCounts(
    JSON.stringify({ cityId, q: query }),
  );
  // The previous counts stay while a search loads, so that the filters do not flicker.
  const [categoryCounts, setCategoryCounts] = useState({});
  if (countsResource.data && countsResource.data !== categoryCounts)
    setCategoryCounts(countsResource.data);

  const countMatches = name =>
    CATEGORIES_BY_SECTION[name].reduce(
      (sum, key) => sum + (categoryCounts[key] ?? 0),
      0,
    );
  const shownSection =
    section ??
    SECTIONS.reduce((largest, name) =>
      countMatches(name) > countMatches(largest) ? name : largest,
    );
  const pagesResource = useCandidatePages(
    countsResource.data
      ? JSON.stringify({ cityId, q: query, section: shownSection, category })
      : null,
  );

  return {
    resource: countsResource.data ? pagesResource : countsResource,
    section: shownSection,
    categoryCounts,
    matchCount: countMatches(shownSection),
  };
};
