import fc from 'fast-check';
import type { RosterPlayer } from '../contract/teams';
import { checkRoster, nextFix } from './rosterCheck';

const cleared: RosterPlayer = {
  id: 'eli',
  name: 'Eli Ruiz',
  age: 9,
  claimed: true,
  canEdit: false,
  eligible: true,
  reason: null,
  waiverSigned: true,
  alreadyEntered: false,
  adult: false,
  canSign: false,
};

test.each<[Partial<RosterPlayer>, string | null]>([
  [{}, null],
  [{ age: 11, eligible: false, waiverSigned: false }, 'leave_off'],
  [{ alreadyEntered: true }, 'leave_off'],
  [{ age: null, eligible: false, canEdit: true }, 'add_dob'],
  [{ age: null, eligible: false }, 'leave_off'],
  [{ waiverSigned: false, canSign: true }, 'sign'],
  [{ waiverSigned: false }, 'remind'],
  [{ waiverSigned: false, claimed: false, canEdit: true }, 'invite'],
  [{ waiverSigned: false, claimed: false }, 'leave_off'],
])('the fix for %j is %s', (change, fix) => {
  expect(nextFix({ ...cleared, ...change }, true)).toBe(fix);
});

test('nobody is asked to sign a waiver that does not exist', () => {
  expect(nextFix({ ...cleared, waiverSigned: false }, false)).toBeNull();
});

test('an entry is held up exactly when someone is listed, once, with a fix', () => {
  const flags = fc.record({
    eligible: fc.boolean(),
    waiverSigned: fc.boolean(),
    alreadyEntered: fc.boolean(),
    leftOff: fc.boolean(),
  });
  const ownerIds = fc.constantFrom('0', 'coach');
  fc.assert(
    fc.property(fc.array(flags, { maxLength: 4 }), ownerIds, fc.boolean(), (rows, ownerId, signed) => {
      const players = rows.map((row, index) => ({ ...cleared, ...row, id: String(index) }));
      const ownerWaiverSigned = players.find(({ id }) => id === ownerId)?.waiverSigned ?? signed;
      const leftOffIds = players.filter((player) => player.leftOff).map(({ id }) => id);
      const check = checkRoster(
        { players, waiverPublished: true, ownerWaiverSigned, registrationId: null },
        { ownerId, leftOffIds, deadlinePassed: false },
      );
      const listed = [...check.unfit, ...check.unsigned];
      expect(check.clear).toBe(listed.length === 0 && !check.ownerUnsigned);
      expect(new Set(listed).size).toBe(listed.length);
      expect(listed).toEqual(expect.arrayContaining(check.entering.filter((one) => nextFix(one, true))));
      expect(check.leftOff.map(({ id }) => id)).toEqual(leftOffIds);
    }),
    { seed: 10 },
  );
});
