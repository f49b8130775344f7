import { HOUR_MS } from '../../../common/dates.js';
import {
  insertSelfie,
  markOtherSelfieConfirmed,
} from '../../../server/features/selfies/queries.js';
import { drawPortrait } from '../../art/portraits.js';
import { insertConnection } from '../insertConnection.js';
import { insertDrawing } from '../insertMember.js';
import { DEMO_MEMBERS } from '../members.js';

// `pair` is the requester, then the addressee. `senders` sent a selfie, and `confirmer` confirmed.
const CONNECTIONS = [
  {
    pair: ['ines', 'minji'],
    kind: 'sameDestination',
    state: 'verified',
    ageHours: 240,
  },
  { pair: ['giulia', 'ines'], state: 'verified', ageHours: 50 },
  {
    pair: ['amara', 'ines'],
    kind: 'sameDestination',
    state: 'pending',
    ageHours: 2,
  },
  {
    pair: ['ines', 'freja'],
    kind: 'sameDestination',
    state: 'pending',
    ageHours: 20,
  },
  { pair: ['ines', 'yuki'], state: 'selfiePending', ageHours: 3 },
  {
    pair: ['priya', 'ines'],
    kind: 'sameDestination',
    state: 'selfiePending',
    ageHours: 22,
    senders: ['ines'],
  },
  {
    pair: ['laia', 'ines'],
    state: 'selfiePending',
    ageHours: 1,
    senders: ['ines', 'laia'],
  },
  {
    pair: ['ines', 'nadia'],
    state: 'selfiePending',
    ageHours: 27,
    senders: ['ines', 'nadia'],
    confirmer: 'ines',
  },
];

export const seedOnce = async (context, { memberIds }) => {
  const { db, clock } = context;
  for (const {
    pair,
    kind,
    state,
    ageHours,
    senders = [],
    confirmer,
  } of CONNECTIONS) {
    const [requesterId, addresseeId] = pair.map(key => memberIds[key]);
    const activeAt = new Date(clock.now().getTime() - ageHours * HOUR_MS);
    const connectionId = await insertConnection(db, {
      requesterId,
      addresseeId,
      kind,
      state,
      activeAt,
    });
    for (const sender of senders) {
      const userId = memberIds[sender];
      const imageId = await insertDrawing(context, {
        svg: drawPortrait(DEMO_MEMBERS[sender].portraitIndex, {
          isSelfie: true,
        }),
        kind: 'selfie',
        ownerId: userId,
      });
      await insertSelfie(db, {
        connectionId,
        userId,
        imageId,
        takenAt: activeAt,
      });
    }
    if (confirmer)
      await markOtherSelfieConfirmed(db, {
        connectionId,
        userId: memberIds[confirmer],
      });
  }
};
