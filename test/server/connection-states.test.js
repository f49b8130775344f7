import fc from 'fast-check';
import {
  applyAcceptance,
  applyBlock,
  applyDecline,
  applyRequest,
  applyWithdrawal,
} from '../../server/features/connections/stateMachine.js';
import { ApiError } from '../../server/http/errors.js';

const TRANSITIONS = {
  request: applyRequest,
  accept: applyAcceptance,
  decline: applyDecline,
  withdraw: applyWithdrawal,
  block: applyBlock,
};

const commandsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(TRANSITIONS)),
    actorId: fc.constantFrom('ana', 'bea'),
  }),
  { minLength: 10, maxLength: 40 },
);

const applyCommand = (connection, { action, actorId }) =>
  TRANSITIONS[action](connection, {
    actorId,
    memberId: actorId === 'ana' ? 'bea' : 'ana',
    kind: 'swap',
    now: new Date(0),
  });

/** Returns `{ action, actorId, previous, next }` for each command that is not refused. */
const runCommands = commands => {
  const steps = [];
  let previous = applyCommand(null, { action: 'request', actorId: 'ana' });
  for (const command of commands) {
    try {
      const next = applyCommand(previous, command);
      steps.push({ ...command, previous, next });
      previous = next;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
  }
  return steps;
};

const checkProperty = assertSteps =>
  fc.assert(
    fc.property(commandsArbitrary, commands =>
      assertSteps(runCommands(commands)),
    ),
    { seed: 5, numRuns: 500 },
  );

test('repeating a successful call changes nothing', () => {
  checkProperty(steps => {
    for (const step of steps)
      expect(applyCommand(step.next, step)).toBe(step.next);
  });
});

test('only the addressee of a standing request opens the gate', () => {
  checkProperty(steps => {
    const openings = steps.filter(
      ({ previous, next }) =>
        next !== previous && next.state === 'selfiePending',
    );
    for (const { previous, actorId } of openings)
      expect(previous).toMatchObject({
        state: 'pending',
        isWithdrawn: false,
        addresseeId: actorId,
      });
  });
});

test('a blocked row never changes', () => {
  checkProperty(steps => {
    const blockedSteps = steps.filter(
      ({ previous, next }) =>
        previous.state === 'blocked' && next.id === previous.id,
    );
    for (const { previous, next } of blockedSteps) expect(next).toBe(previous);
  });
});

test('after a decline, no request is delivered until the member who declined sends one', () => {
  checkProperty(steps => {
    let declinerId = null;
    for (const { action, actorId, next } of steps) {
      if (action === 'decline') declinerId = actorId;
      if (action === 'request' && actorId === declinerId) declinerId = null;
      if (declinerId) expect(['declined', 'blocked']).toContain(next.state);
    }
  });
});
