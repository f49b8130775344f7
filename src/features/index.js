import chat from './chat';
import connections from './connections';
import deals from './deals';
import discover from './discover';
import editor from './editor';
import follows from './follows';
import guideMap from './guide-map';
import guides from './guides';
import moderation from './moderation';
import onboarding from './onboarding';
import postcards from './postcards';
import profile from './profile';
import quiz from './quiz';
import safety from './safety';
import selfieGate from './selfie-gate';
import settings from './settings';
import signIn from './sign-in';
import stays from './stays';
import trips from './trips';

/**
 * A feature exports any of:
 * - `strings`: its translations.
 * - `screens`: screens by audience (signedOut, onboarding, suspended, member, editor, signedIn or
 *   everyone) and route name.
 * - `tab`: `{ name, icon, component, useBadgeCount? }`.
 * - `outboxSenders`: a `send(item)` function for each of its outbox kinds.
 * - `pushTargets`: for each push type, a function from `subjectId` to `[routeName, params]`.
 * - `MemberEffects`: a component that stays mounted while a member is signed in.
 */
export const features = [
  chat,
  connections,
  deals,
  discover,
  editor,
  follows,
  guideMap,
  guides,
  moderation,
  onboarding,
  postcards,
  profile,
  quiz,
  safety,
  selfieGate,
  settings,
  signIn,
  stays,
  trips,
];
