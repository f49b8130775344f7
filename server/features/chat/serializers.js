import { buildImageUrl } from '../media/serializers.js';

export const serializeMessage = row => ({
  id: row.id,
  connectionId: row.connectionId,
  senderId: row.senderId,
  sequenceNo: row.sequenceNo,
  body: row.body,
  imageUrl: buildImageUrl(row.imageId),
  imageSize: row.imageId && { width: row.width, height: row.height },
  sentAt: row.sentAt,
  readAt: row.readAt,
});
