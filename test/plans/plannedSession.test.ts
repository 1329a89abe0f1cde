import {findPlannedSession} from '../../src/domain/plans/plan';

it("offers today's session although the server, a day ahead, has marked it as missed", () => {
  const session = {date: '2026-05-06', status: 'missed'};

  expect(findPlannedSession({sessions: [session]}, '2026-05-06')).toBe(session);
});
