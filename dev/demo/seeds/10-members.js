import { drawPortrait } from '../../art/portraits.js';
import { insertMember } from '../insertMember.js';
import { buildDemoEmail, DEMO_MEMBERS } from '../members.js';

export const seedOnce = async (context, { cityIds }) => {
  for (const [memberKey, member] of Object.entries(DEMO_MEMBERS)) {
    await insertMember(context, {
      ...member,
      email: buildDemoEmail(memberKey),
      homeCityId: cityIds[member.homeCity],
      portraitSvg: drawPortrait(member.portraitIndex),
    });
  }
};
