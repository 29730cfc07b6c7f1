// Plays a seeded weekend and compares the pushes with a model that shares no code with the product.
import { groupBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLUBS_BY_REGION } from '../../dev/server/demo/clubs';
import { buildSmallConference } from './support/feeds';
import { createImportedHarness } from './support/harness';

const STEP_MINUTES = 30;
/** Friday evening to Monday. US daylight saving ends on the Sunday, 1 November. */
const START = Date.parse('2026-10-31T00:00:00Z');
const STEP_COUNT = 140;
const ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Phoenix',
  'America/Los_Angeles',
  'Pacific/Honolulu',
];

const toInstant = (step) => START + step * STEP_MINUTES * 60_000;
const wallClocks = Object.fromEntries(
  ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

function readWallClock(step, zone) {
  const [date, time] = wallClocks[zone].format(toInstant(step)).split(' ');
  return { date, time };
}

function isQuiet({ quietHours, timeZone }, step) {
  if (!quietHours) return false;
  const { time } = readWallClock(step, timeZone);
  const { quietStart, quietEnd } = quietHours;
  return quietStart < quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

function generateUsers(teamIds) {
  const follow = fc.record({
    teamId: fc.constantFrom(...teamIds),
    alertScore: fc.boolean(),
    alertChange: fc.boolean(),
    alertReminder: fc.boolean(),
    reminderMinutes: fc.constantFrom(30, 60, 120, 180),
  });
  const spans = [
    ['22:00', '07:00'],
    ['20:30', '09:00'],
    ['00:30', '06:00'],
    ['13:00', '15:00'],
  ].map(([quietStart, quietEnd]) => ({ quietOn: true, quietStart, quietEnd }));
  const user = fc.record({
    timeZone: fc.constantFrom(...ZONES),
    quietHours: fc.constantFrom(undefined, ...spans),
    follows: fc.uniqueArray(follow, {
      minLength: 1,
      maxLength: 4,
      selector: ({ teamId }) => teamId,
    }),
  });
  return fc.sample(user, 200).map((fields, index) => ({ ...fields, userId: `user-${index}` }));
}

/** Each game gets a kickoff, one change before it, and a score after it. All times are step numbers. */
function generateScripts(games) {
  // The feed reads midnight as TBD, and its wall-clock times cannot express the repeated hour.
  const isExpressible = (step) => readWallClock(step, 'America/Los_Angeles').time >= '02:00';
  const script = fc
    .record({
      kickoff: fc.integer({ min: 26, max: 96 }),
      changeLead: fc.constantFrom(1, 2, 5, 14, 24),
      change: fc.constantFrom('none', 'later', 'earlier', 'field', 'cancel', 'undone'),
      scoreDelay: fc.integer({ min: 4, max: 14 }),
    })
    .map(({ kickoff, changeLead, change, scoreDelay }) => {
      const newKickoff =
        { later: kickoff + 3, earlier: kickoff - changeLead + 3 }[change] ?? kickoff;
      return {
        kickoff,
        change,
        changeStep: kickoff - changeLead,
        newKickoff,
        scoreStep: change === 'cancel' ? Infinity : newKickoff + scoreDelay,
      };
    })
    .filter(({ kickoff, newKickoff }) => isExpressible(kickoff) && isExpressible(newKickoff));
  return fc.sample(fc.noBias(script), games.length).map((fields, index) => {
    const game = games[index];
    return {
      ...fields,
      game,
      gameId: `a1-${game.id}`,
      teamIds: [`a1-${game.home.id}`, `a1-${game.away.id}`],
    };
  });
}

function listExpectedPushes(user, scripts) {
  const pushes = [];
  const held = [];
  for (const { gameId, teamIds, kickoff, change, changeStep, newKickoff, scoreStep } of scripts) {
    const follows = user.follows.filter(({ teamId }) => teamIds.includes(teamId));
    const addNews = (step, kind, obsoleteStep) => {
      const sendStep = range(step, step + 60).find((candidate) => !isQuiet(user, candidate));
      if (sendStep === step) pushes.push(`${step} ${kind} ${gameId}`);
      else if (sendStep < obsoleteStep) held.push(sendStep);
    };
    const addReminder = (kickoffStep, fromStep, untilStep) => {
      const dueSteps = follows
        .filter((follow) => follow.alertReminder)
        .map((follow) => Math.max(fromStep, kickoffStep - follow.reminderMinutes / STEP_MINUTES));
      const step = Math.min(
        ...dueSteps.filter((dueStep) => dueStep < untilStep && !isQuiet(user, dueStep)),
      );
      if (step < Infinity) pushes.push(`${step} reminder ${gameId}`);
    };

    if (scoreStep < Infinity && follows.some((follow) => follow.alertScore))
      addNews(scoreStep, 'score', Infinity);
    if (change !== 'none' && change !== 'undone' && follows.some((follow) => follow.alertChange)) {
      const isUnderAnHour = Math.min(kickoff, newKickoff) - changeStep < 2;
      addNews(isUnderAnHour ? changeStep : changeStep + 1, 'change', scoreStep);
    }
    addReminder(kickoff, 0, newKickoff !== kickoff || change === 'cancel' ? changeStep : kickoff);
    if (newKickoff !== kickoff) addReminder(newKickoff, changeStep, newKickoff);
  }
  const summaries = Object.entries(groupBy(held, (step) => step)).map(
    ([step, items]) => `${step} summary ${items.length}`,
  );
  return [...pushes, ...summaries].map((push) => `${user.userId}-token ${push}`);
}

function describePush({ device, title, target }, step) {
  const kind = { 'Final score': 'score', 'Game reminder': 'reminder' }[title] ?? 'change';
  return `${device.token} ${step} ${target.type === 'summary' ? `summary ${parseInt(title)}` : `${kind} ${target.gameId}`}`;
}

/** Every step with news is imported twice. An undone change is reverted between the two imports. */
async function playFeedStep(harness, scripts, step) {
  const changing = scripts.filter(({ changeStep }) => changeStep === step);
  const scoring = scripts.filter(({ scoreStep }) => scoreStep === step);
  if (changing.length + scoring.length === 0) return;
  for (const { game, change, newKickoff } of changing) {
    Object.assign(
      game,
      readWallClock(newKickoff, 'America/Los_Angeles'),
      {
        cancel: { status: 'Cancelled' },
        field: { field: 'Field 99' },
        undone: { field: 'Field 99' },
      }[change],
    );
  }
  for (const { game } of scoring) game.score = [1, 0];
  await harness.pollAll();
  for (const { game, change } of changing) if (change === 'undone') game.field = 'Field 1';
  for (const { game } of scoring) game.score = [2, 0];
  await harness.pollAll();
}

test('a weekend for 200 users loses no push, doubles none and sends none in quiet hours', async () => {
  const conference = buildSmallConference({ clubs: CLUBS_BY_REGION['Northern Cal'].slice(0, 8) });
  conference.games = conference.games.slice(0, 24);
  const scripts = generateScripts(conference.games);
  for (const { game, kickoff } of scripts)
    Object.assign(game, readWallClock(kickoff, 'America/Los_Angeles'), {
      score: null,
      field: 'Field 1',
    });
  const harness = await createImportedHarness({ conferences: [conference], now: START });
  const users = generateUsers(conference.teams.map(({ id }) => `a1-${id}`));
  for (const user of users) await harness.addFollower(user);

  const delivered = [];
  let attemptCount = 0;
  for (const step of range(STEP_COUNT)) {
    harness.now = toInstant(step);
    await playFeedStep(harness, scripts, step);
    for (const isSenderFailing of [true, false]) {
      harness.pushSender.send = async (messages) => {
        if (isSenderFailing && step % 7 === 0) throw new Error('Gateway down');
        return messages.map((message) => {
          if (isSenderFailing && ++attemptCount % 4 === 0) return 'FAILED';
          delivered.push(describePush(message, step));
          return 'SENT';
        });
      };
      await Promise.all([harness.runTick(), harness.runTick()]);
      harness.now += 5 * 60_000;
    }
  }

  const expected = users.flatMap((user) => listExpectedPushes(user, scripts));
  expect(expected.length).toBeGreaterThan(1000);
  expect(delivered.sort()).toEqual(expected.sort());
});
