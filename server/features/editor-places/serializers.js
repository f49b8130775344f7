import { serializePlace } from '../guides/serializers.js';

export const serializeEditorPlace = row => ({
  ...serializePlace(row),
  status: row.status,
  hours: row.hours ?? '',
});

export const serializeCandidate = row => ({
  id: row.id,
  section: row.section,
  category: row.category,
  name: row.name,
  localName: row.localName,
  address: row.address,
  tags: row.tags,
  hasHours: row.hours !== null,
});
