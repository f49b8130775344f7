import strings from './en.json';
import { MemberPostcards } from './screens/MemberPostcards';
import { Postcard } from './screens/Postcard';
import { PostcardForm } from './screens/PostcardForm';
import { Postcards } from './screens/Postcards';
import { outboxSenders } from './store/postcardOutbox';

export default {
  strings,
  screens: { member: { Postcards, Postcard, PostcardForm, MemberPostcards } },
  outboxSenders,
  pushTargets: { postcard: postcardId => ['Postcard', { postcardId }] },
};
