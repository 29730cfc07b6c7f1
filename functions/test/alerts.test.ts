import { describe, expect, test, vi } from 'vitest';
import { CLUBS_BY_REGION } from '../../dev/server/demo/clubs';
import { buildTournament } from '../../dev/server/demo/tournaments';
import { editFollows, updateAccount } from '../src/accounts/accounts';
import { buildSmallConference, HARBOR_ID, SATURDAY, TODAY, toPacificTime } from './support/feeds';
import { createHarness, createImportedHarness } from './support/harness';

const FRIDAY = '2026-10-09';
const quietHours = { quietOn: true, quietStart: '22:00', quietEnd: '07:30' };

/** Harbor FC play Delta Herons on Saturday at 9:00 AM, and one user follows Harbor FC. */
async function createAlertHarness(follower, options) {
  const harness = await createImportedHarness(options);
  const caller = await harness.addFollower(follower);
  /** Changes the game in the feed at the given time, imports it, and returns what is pushed at once. */
  const changeGame = async (date, time, change, game = harness.saturdayGame) => {
    harness.now = toPacificTime(date, time);
    Object.assign(game, change);
    await harness.pollAll();
    return harness.runTick();
  };
  return { harness, caller, changeGame };
}

describe('scores', () => {
  test('a first import sends nothing', async () => {
    const harness = await createHarness();
    await harness.addFollower();
    await harness.pollDue();
    expect(await harness.runTick()).toEqual([]);
  });

  test('following both sides gives one push', async () => {
    const { changeGame } = await createAlertHarness({
      follows: [{ teamId: HARBOR_ID }, { teamId: 'a1-103' }],
    });
    expect(await changeGame(SATURDAY, '11:00', { score: [2, 1] })).toEqual([
      'Harbor FC U15: Won 2–1 against Delta Herons',
    ]);
  });

  test('a withdrawn and corrected score sends no second push', async () => {
    const { changeGame } = await createAlertHarness();
    await changeGame(SATURDAY, '11:00', { score: [2, 1] });
    expect([
      ...(await changeGame(SATURDAY, '12:00', { score: null })),
      ...(await changeGame(SATURDAY, '13:00', { score: [1, 2] })),
    ]).toEqual([]);
  });

  test('a follower with the alert off gets nothing', async () => {
    const { changeGame } = await createAlertHarness({
      follows: [{ teamId: HARBOR_ID, alertScore: false }],
    });
    expect(await changeGame(SATURDAY, '11:00', { score: [2, 1] })).toEqual([]);
  });
});

describe('changes', () => {
  test('changes within ten minutes of each other are one push, from the first old to the last new value', async () => {
    const { harness, changeGame } = await createAlertHarness();
    await changeGame(TODAY, '13:00', { time: '09:30' });
    await changeGame(TODAY, '13:09', { time: '10:30', field: 'Field 7' });
    expect(await harness.runTick(TODAY, '13:18')).toEqual([]);
    expect(await harness.runTick(TODAY, '13:19')).toEqual([
      "Harbor FC U15: Saturday's game moved from 9:00 AM to 10:30 AM, now Field 7",
    ]);
  });

  test('a change that is undone sends nothing', async () => {
    const { harness, changeGame } = await createAlertHarness();
    await changeGame(TODAY, '13:00', { time: '09:30' });
    await changeGame(TODAY, '13:05', { time: '09:00' });
    expect(await harness.runTick(TODAY, '14:00')).toEqual([]);
  });

  test('a change that is reversed after its push is pushed too', async () => {
    const { harness, changeGame } = await createAlertHarness();
    await changeGame(TODAY, '13:00', { time: '09:30' });
    await harness.runTick(TODAY, '13:10');
    await changeGame(TODAY, '14:00', { time: '09:00' });
    expect(await harness.runTick(TODAY, '14:10')).toEqual([
      expect.stringContaining('from 9:30 AM to 9:00 AM'),
    ]);
  });

  test('a change under an hour before kickoff goes at once', async () => {
    const { changeGame } = await createAlertHarness({
      follows: [{ teamId: HARBOR_ID, alertReminder: false }],
    });
    expect(await changeGame(SATURDAY, '08:01', { field: 'Field 7' })).toEqual([
      "Harbor FC U15: Today's game is now at Field 7",
    ]);
  });

  test('a played game gets no change alert', async () => {
    const { harness, changeGame } = await createAlertHarness();
    await changeGame(TODAY, '13:00', { time: '18:00' }, harness.season.conferences[0].games[0]);
    expect(await harness.runTick(TODAY, '14:00')).toEqual([]);
  });

  test('a game that two conferences carry is pushed once, though they are polled hours apart', async () => {
    const conferences = [
      buildSmallConference(),
      buildSmallConference({ id: 2, eventId: 5002, clubs: CLUBS_BY_REGION.Texas.slice(0, 4) }),
    ];
    const game = { ...conferences[0].games[6], id: 1999, away: conferences[1].teams[0] };
    for (const conference of conferences) conference.games.push({ ...game });
    const { harness, changeGame } = await createAlertHarness({}, { conferences });
    await changeGame(TODAY, '13:00', { time: '15:00' }, conferences[0].games.at(-1));
    await harness.runTick(TODAY, '14:00');
    await changeGame(TODAY, '16:00', { time: '15:00' }, conferences[1].games.at(-1));
    await harness.runTick(TODAY, '17:00');
    expect(harness.pushes).toHaveLength(1);
  });
});

describe('reminders', () => {
  test('a reminder is sent once, at the lead time', async () => {
    const { harness } = await createAlertHarness();
    expect(await harness.runTick(SATURDAY, '06:59')).toEqual([]);
    expect(await harness.runTick(SATURDAY, '07:00')).toEqual([
      expect.stringContaining('kicks off at 9:00 AM'),
    ]);
    expect(await harness.runTick(SATURDAY, '08:30')).toEqual([]);
  });

  test('a reminder moves with its game', async () => {
    const { harness, changeGame } = await createAlertHarness({
      follows: [{ teamId: HARBOR_ID, alertChange: false }],
    });
    await changeGame(TODAY, '13:00', { time: '13:00' });
    expect(await harness.runTick(SATURDAY, '07:00')).toEqual([]);
    expect(await harness.runTick(SATURDAY, '11:00')).toEqual([
      expect.stringContaining('kicks off at 1:00 PM'),
    ]);
  });

  test('a move that makes the reminder overdue sends it now', async () => {
    const { changeGame } = await createAlertHarness({
      follows: [{ teamId: HARBOR_ID, alertChange: false }],
    });
    expect(await changeGame(SATURDAY, '06:30', { time: '08:00' })).toEqual([
      expect.stringContaining('kicks off at 8:00 AM'),
    ]);
  });

  test.each([{ status: 'Cancelled' }, { status: 'Postponed' }, { time: null }])(
    'there is no reminder after %o',
    async (change) => {
      const { harness, changeGame } = await createAlertHarness({
        follows: [{ teamId: HARBOR_ID, alertChange: false }],
      });
      await changeGame(TODAY, '13:00', change);
      expect(await harness.runTick(SATURDAY, '07:00')).toEqual([]);
    },
  );

  test('there is no reminder for a game that left the feed', async () => {
    const { harness } = await createAlertHarness();
    harness.season.conferences[0].games.splice(6, 1);
    await harness.pollAll();
    expect(await harness.runTick(SATURDAY, '07:00')).toEqual([]);
  });

  test('a failed reminder is dropped once its kickoff has passed', async () => {
    const { harness } = await createAlertHarness();
    vi.spyOn(harness.pushSender, 'send').mockRejectedValueOnce(new Error('Gateway down'));
    await harness.runTick(SATURDAY, '07:00');
    expect(await harness.runTick(SATURDAY, '09:00')).toEqual([]);
  });
});

describe('tournament schedules', () => {
  function buildShowcase(teamIndexes, isPosted) {
    const teams = buildSmallConference().teams.filter((_, index) => teamIndexes.includes(index));
    return buildTournament({
      id: 90,
      name: 'Showcase',
      format: 'showcase',
      gender: 'GIRLS',
      age: 15,
      startDate: '2026-11-01',
      today: TODAY,
      site: teams[0].club.site,
      teams,
      isPosted,
    });
  }

  test.each([
    ['a posted schedule', buildShowcase([0, 1, 2], false)],
    ['joining an event whose schedule is posted', buildShowcase([1, 2], true)],
  ])('%s is pushed once', async (_description, initialTournament) => {
    const { harness } = await createAlertHarness({}, { tournaments: [initialTournament] });
    harness.season.tournaments = [
      { ...buildShowcase([0, 1, 2], true), games: initialTournament.games },
    ];
    await harness.pollAll();
    await harness.runTick();
    await harness.pollAll();
    await harness.runTick(TODAY, '13:00');
    expect(harness.pushes).toMatchObject([
      {
        body: 'Harbor FC U15: The Showcase schedule is posted',
        target: { type: 'event', eventId: 'a1-90-90' },
      },
    ]);
  });
});

describe('quiet hours', () => {
  test('the summary has the latest values, with today’s changes first', async () => {
    const { harness, changeGame } = await createAlertHarness({
      quietHours,
      follows: [{ teamId: HARBOR_ID, alertReminder: false }],
    });
    const laterGame = harness.season.conferences[0].games[8];
    await changeGame(FRIDAY, '22:30', { score: [0, 1] }, laterGame);
    await changeGame(FRIDAY, '23:00', { time: '10:00' });
    await changeGame(SATURDAY, '01:00', { score: [0, 2] }, laterGame);
    await changeGame(SATURDAY, '02:00', { time: '11:00' });
    await harness.runTick(SATURDAY, '07:29');
    await harness.runTick(SATURDAY, '07:30');
    expect(harness.pushes).toMatchObject([
      {
        target: { type: 'summary' },
        body: "Harbor FC U15: Today's game moved from 9:00 AM to 11:00 AM\nHarbor FC U15: Won 2–0 against Redwood United",
      },
    ]);
  });

  test('a change that is undone overnight leaves no summary', async () => {
    const { harness, changeGame } = await createAlertHarness({ quietHours });
    await changeGame(TODAY, '22:00', { time: '10:00' });
    await harness.runTick(TODAY, '22:30');
    await changeGame(TODAY, '23:00', { time: '09:00' });
    await harness.runTick(TODAY, '23:30');
    await harness.runTick('2026-10-08', '07:30');
    expect(harness.pushes).toEqual([]);
  });

  test('a reminder in quiet hours is dropped', async () => {
    const { harness } = await createAlertHarness({ quietHours });
    for (const time of ['07:00', '07:30', '08:30']) await harness.runTick(SATURDAY, time);
    expect(harness.pushes).toEqual([]);
  });

  test('moving to a zone where it is morning releases held alerts', async () => {
    const { harness, caller, changeGame } = await createAlertHarness({ quietHours });
    await changeGame(SATURDAY, '23:00', { score: [1, 0] });
    await updateAccount(harness.store, caller, { timeZone: 'Europe/Madrid' }, harness.now);
    expect(await harness.runTick()).toHaveLength(1);
  });

  test('unfollowing drops a held alert', async () => {
    const { harness, caller, changeGame } = await createAlertHarness({ quietHours });
    await changeGame(SATURDAY, '23:00', { score: [1, 0] });
    await editFollows(harness.store, caller, [{ type: 'remove', teamId: HARBOR_ID, at: 2 }]);
    expect(await harness.runTick('2026-10-11', '08:00')).toEqual([]);
  });
});

describe('delivery', () => {
  test('a retry goes only to the device that failed, with the same collapse ID', async () => {
    const { harness, changeGame } = await createAlertHarness({
      tokens: ['first-token', 'second-token'],
    });
    const send = vi.spyOn(harness.pushSender, 'send').mockResolvedValueOnce(['SENT', 'FAILED']);
    await changeGame(SATURDAY, '11:00', { score: [1, 0] });
    await harness.runTick(SATURDAY, '11:05');
    expect(harness.pushes).toMatchObject([
      { device: { token: 'second-token' }, collapseId: send.mock.calls[0][0][1].collapseId },
    ]);
  });

  test('a tick that dies while sending loses nothing', async () => {
    const { harness, changeGame } = await createAlertHarness();
    const send = vi
      .spyOn(harness.pushSender, 'send')
      .mockReturnValueOnce(new Promise(() => undefined));
    void changeGame(SATURDAY, '11:00', { score: [1, 0] });
    await vi.waitFor(() => expect(send).toHaveBeenCalled(), 60_000);
    expect(await harness.runTick(SATURDAY, '11:01')).toEqual([]);
    expect(await harness.runTick(SATURDAY, '11:03')).toHaveLength(1);
  });

  test('an invalid token is removed', async () => {
    const { harness, changeGame } = await createAlertHarness({
      tokens: ['first-token', 'second-token'],
    });
    vi.spyOn(harness.pushSender, 'send').mockResolvedValueOnce(['INVALID_TOKEN', 'SENT']);
    await changeGame(SATURDAY, '11:00', { score: [1, 0] });
    expect((await harness.store.deviceTokens.doc('user').get()).data().tokens).toEqual([
      'second-token',
    ]);
  });
});
