import fc from 'fast-check';
import { entryBlockers } from './registration';

const player = fc
  .record({
    id: fc.uuid(),
    age: fc.option(fc.integer({ min: 8, max: 11 })),
    waiverSigned: fc.boolean(),
    alreadyEntered: fc.boolean(),
  })
  .map((facts) => ({ ...facts, eligible: facts.age !== null && facts.age <= 10 }));

test('leaving off exactly the blocked players clears an entry', () => {
  const settled = {
    owner: { id: 'owner', waiverSigned: true },
    waiverPublished: true,
    deadlinePassed: false,
  };
  const property = fc.property(fc.uniqueArray(player, { selector: ({ id }) => id }), (players) => {
    const blocked = new Set(entryBlockers({ ...settled, players }).map(({ playerId }) => playerId));
    const rest = players.filter(({ id }) => !blocked.has(id));
    expect(rest).toEqual(players.filter((one) => one.eligible && one.waiverSigned && !one.alreadyEntered));
    expect(entryBlockers({ ...settled, players: rest })).toEqual([]);
  });
  fc.assert(property, { seed: 2027 });
});

test('an owner who also plays is asked for one waiver', () => {
  const owner = { id: 'owner', waiverSigned: false, age: 30, eligible: true, alreadyEntered: false };
  expect(entryBlockers({ owner, players: [owner], waiverPublished: true, deadlinePassed: true })).toEqual([
    { code: 'deadline_passed' },
    { code: 'waiver_unsigned', playerId: 'owner' },
  ]);
});
