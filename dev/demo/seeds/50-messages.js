import { MINUTE_MS } from '../../../common/dates.js';
import { findLatestConnection } from '../../../server/features/connections/queries.js';
import { drawTravelPicture } from '../../art/travelPictures.js';
import { insertDrawing } from '../insertMember.js';

const DAY_MINUTES = 24 * 60;

const MESSAGES = [
  {
    sender: 'minji',
    minutesAgo: 2 * DAY_MINUTES + 32,
    body: 'Hi Inês! I can’t believe we’re in Rome the same week.',
  },
  {
    sender: 'ines',
    minutesAgo: 2 * DAY_MINUTES + 25,
    body: 'Olá! I know. Is it your first time?',
  },
  {
    sender: 'minji',
    minutesAgo: 2 * DAY_MINUTES + 23,
    body: 'First time, and my first trip alone in Europe.',
  },
  {
    sender: 'minji',
    minutesAgo: 2 * DAY_MINUTES + 22,
    body: 'My plan so far is a list of eleven bakeries.',
  },
  {
    sender: 'ines',
    minutesAgo: 2 * DAY_MINUTES + 18,
    body: 'That is a complete plan. I’ll bring comfortable shoes.',
  },
  {
    sender: 'minji',
    minutesAgo: DAY_MINUTES + 50,
    scene: 'cafeTable',
    body: 'Training for Italian breakfasts.',
  },
  {
    sender: 'ines',
    minutesAgo: DAY_MINUTES + 41,
    body: 'You’re ready. Just no cappuccino after eleven!',
  },
  {
    sender: 'minji',
    minutesAgo: 26,
    body: 'I land around noon. Dinner in Monti?',
  },
  {
    sender: 'ines',
    minutesAgo: 21,
    body: 'Yes! And this view the next morning, before the crowds?',
  },
  { sender: 'ines', minutesAgo: 20, scene: 'rooftops' },
  {
    sender: 'minji',
    minutesAgo: 12,
    body: 'Perfect. I’ll book the first slot.',
    isUnread: true,
  },
  {
    sender: 'minji',
    minutesAgo: 11,
    body: 'Where shall we meet?',
    isUnread: true,
  },
];

export const seedOnce = async (context, { memberIds }) => {
  const { db, clock } = context;
  const connection = await findLatestConnection(db, {
    memberIds: [memberIds.ines, memberIds.minji],
  });

  for (const [index, message] of MESSAGES.entries()) {
    const { sender, minutesAgo, body = '', scene, isUnread } = message;
    const senderId = memberIds[sender];
    const sentAt = new Date(clock.now().getTime() - minutesAgo * MINUTE_MS);
    const imageId = scene
      ? await insertDrawing(context, {
          svg: drawTravelPicture(scene),
          kind: 'chat',
          ownerId: senderId,
          width: 1280,
        })
      : null;
    await db.query(
      `INSERT INTO messages (id, connection_id, sender_id, sequence_no, body, image_id, sent_at, read_at)
       VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6, $7)`,
      [
        connection.id,
        senderId,
        index + 1,
        body,
        imageId,
        sentAt,
        isUnread ? null : sentAt,
      ],
    );
  }
};
