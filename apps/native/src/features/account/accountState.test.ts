import { applyFollowEdits, DEFAULT_QUIET_HOURS } from '@cutline/shared';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { adoptAccount, attachUser, recordFollowEdits, SIGNED_OUT_STATE } from './accountState';

const USER = { id: 'user-1', email: null, provider: 'GOOGLE' };
const TEAM_IDS = ['a', 'b', 'c'];

/** An in-memory server that uses the same merge as PUT /follows. */
function createServer() {
  let stored = { follows: [], removedAt: {} };
  let latestEditAt = 0;
  const receiveEdits = (edits) => {
    stored = applyFollowEdits(stored, edits);
    latestEditAt = Math.max(latestEditAt, ...edits.map(({ at }) => at));
    return { user: { ...USER, ...DEFAULT_QUIET_HOURS }, follows: stored.follows, latestEditAt };
  };
  return {
    receiveEdits,
    sync: (device) => adoptAccount(device, receiveEdits(device.pendingEdits), device),
  };
}

const signIn = (state = SIGNED_OUT_STATE) => attachUser(state, USER, 0);
const add = (teamId, settings = {}) => ({ type: 'add', teamId, settings });
const update = (teamId, settings) => ({ type: 'update', teamId, settings });
const remove = (teamId) => ({ type: 'remove', teamId });

function createSyncedDevices(server) {
  const first = server.sync(
    recordFollowEdits(
      signIn(),
      TEAM_IDS.map((teamId) => add(teamId)),
      1,
    ),
  );
  return [first, server.sync(signIn())];
}

const teamIdArbitrary = fc.constantFrom(...TEAM_IDS);
const updateArbitrary = fc
  .tuple(
    teamIdArbitrary,
    fc.record(
      {
        alertScore: fc.boolean(),
        sortOrder: fc.nat(5),
        label: fc.constantFrom('Mia', 'Leo', null),
      },
      { requiredKeys: [] },
    ),
  )
  .map(([teamId, settings]) => update(teamId, settings));

function buildStepsArbitrary(...editArbitraries) {
  return fc.array(
    fc.tuple(fc.nat(1), fc.oneof(...editArbitraries, fc.constantFrom('sync', 'loseResponse'))),
    { maxLength: 40, size: 'max' },
  );
}

function runSteps(steps, clockSkews = [0, 0]) {
  const server = createServer();
  const devices = createSyncedDevices(server);
  steps.forEach(([deviceIndex, step], stepIndex) => {
    if (step === 'sync') devices[deviceIndex] = server.sync(devices[deviceIndex]);
    else if (step === 'loseResponse') server.receiveEdits(devices[deviceIndex].pendingEdits);
    else
      devices[deviceIndex] = recordFollowEdits(
        devices[deviceIndex],
        [step],
        1000 + stepIndex + clockSkews[deviceIndex],
      );
  });
  return devices.map(server.sync).map(server.sync);
}

test('two devices converge after any edits, lost responses and clock skew', () => {
  fc.assert(
    fc.property(
      buildStepsArbitrary(updateArbitrary, teamIdArbitrary.map(add), teamIdArbitrary.map(remove)),
      fc.integer({ min: -500, max: 500 }),
      (steps, skew) => {
        const [first, second] = runSteps(steps, [0, skew]);
        expect(first.follows).toEqual(second.follows);
        expect([...first.pendingEdits, ...second.pendingEdits]).toEqual([]);
      },
    ),
  );
});

test('the last edit to each setting survives, whichever device made it', () => {
  fc.assert(
    fc.property(buildStepsArbitrary(updateArbitrary), (steps) => {
      const { follows } = runSteps(steps)[0];
      for (const teamId of TEAM_IDS) {
        const expected = Object.assign(
          {},
          ...steps.filter(([, step]) => step.teamId === teamId).map(([, step]) => step.settings),
        );
        expect(follows.find((follow) => follow.teamId === teamId)).toMatchObject(expected);
      }
    }),
  );
});

test('the last follow or unfollow of each team decides whether it is followed', () => {
  fc.assert(
    fc.property(
      buildStepsArbitrary(updateArbitrary, teamIdArbitrary.map(add), teamIdArbitrary.map(remove)),
      (steps) => {
        const isFollowed = (teamId) =>
          steps.findLast(([, step]) => step.teamId === teamId && step.type !== 'update')?.[1]
            .type !== 'remove';
        expect(
          runSteps(steps)[0]
            .follows.map(({ teamId }) => teamId)
            .sort(),
        ).toEqual(TEAM_IDS.filter(isFollowed));
      },
    ),
  );
});

test('an edit from a device with a slow clock wins over what that device has seen', () => {
  const [device] = runSteps(
    [
      [0, update('a', { label: 'Mia' })],
      [0, 'sync'],
      [1, 'sync'],
      [1, update('a', { label: 'Leo' })],
    ],
    [0, -900],
  );
  expect(device.follows[0].label).toBe('Leo');
});

test('an edit made while a request is in flight stays pending', () => {
  const sent = recordFollowEdits(signIn(), [add('a')], 1);
  const edited = recordFollowEdits(sent, [update('a', { label: 'Mia' })], 2);
  expect(adoptAccount(edited, createServer().receiveEdits(sent.pendingEdits), sent)).toMatchObject({
    follows: [{ label: 'Mia' }],
    pendingEdits: [{ type: 'update' }],
  });
});

test('at sign-in, local follows are added and the account’s settings win for a shared team', () => {
  const server = createServer();
  server.sync(recordFollowEdits(signIn(), [add('a', { label: 'Account' })], 1));
  const local = recordFollowEdits(
    SIGNED_OUT_STATE,
    [add('a', { label: 'Local' }), add('b', { label: 'Local' })],
    100,
  );
  expect(server.sync(signIn(local)).follows.map(({ label }) => label)).toEqual([
    'Account',
    'Local',
  ]);
});

test('an old local follow does not restore a team that the account removed', () => {
  const server = createServer();
  const local = recordFollowEdits(SIGNED_OUT_STATE, [add('a')], 1);
  server.sync(recordFollowEdits(signIn(), [add('a'), remove('a')], 100));
  expect(server.sync(signIn(local)).follows).toEqual([]);
});

test('one account’s follows never move into another account', () => {
  expect(
    attachUser(recordFollowEdits(signIn(), [add('a')], 1), { ...USER, id: 'user-2' }, 2),
  ).toMatchObject({ follows: [], pendingEdits: [] });
});
