import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';
import { contract, type EndpointName } from '../../domain/contract';
import { type Endpoint, pathParams } from '../../domain/contract/endpoint';
import { HOUR } from '../../domain/rules/facilityTime';
import { publishSlot, tomorrowAt } from './bookings';
import { type Facility, PASSWORD, SETUP_CODE } from './facility';
import { passOf, scanOf } from './passes';

export const ENDPOINTS = Object.entries(contract) as [EndpointName, Endpoint][];

export function fieldsOf(name: EndpointName) {
  return Object.entries<z.ZodType>((contract[name].input as z.ZodObject).shape);
}

async function uploadVideo(facility: Facility): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([readFileSync(join(__dirname, '../../server/demo/sample-reel.mp4'))]));
  const headers = { Authorization: `Bearer ${(await facility.staff()).token}` };
  return (await (await fetch(`${facility.url}/media`, { method: 'POST', headers, body })).json()).url;
}

/**
 * One family with a record of every kind, and for each endpoint a valid input that names those records. A new
 * endpoint gets its input from the names of its fields, and fails here when it needs a value that is missing.
 */
export async function everyRecord(facility: Facility) {
  const staff = await facility.staff();
  const profile = { email: 'ray@example.com', phone: '+16025550177', dob: '1979-11-23' };
  const owner = await facility.member({ ...profile, roles: ['parent', 'coach'] });
  const tournament = await facility.tournament({ startDate: facility.clock.today() });
  const later = await facility.tournament();
  const [division] = later.divisions;
  const team = await facility.registeredTeam(owner, division.id, 'Storm');
  const [childId] = team.playerIds;
  const playing = tournament.divisions[0].id;
  const home = await facility.registeredTeam(staff, playing, 'Home', 0);
  const away = await facility.registeredTeam(staff, playing, 'Away', 0);
  const sides = { homeTeamId: home.id, awayTeamId: away.id, court: 'Court 1' };
  const game = await staff.call('createGame', {
    ...sides,
    divisionId: playing,
    startAt: facility.clock.now(),
  });
  const [slot, freeSlot] = [await publishSlot(facility, 9), await publishSlot(facility, 10)];
  const booking = await owner.call('book', { slotId: slot.id, forUserId: childId, notes: 'Has asthma' });
  const hour = { startAt: tomorrowAt(facility, 18), endAt: tomorrowAt(facility, 19) };
  const courtRequest = await owner.call('requestCourt', { ...hour, message: 'A birthday surprise' });
  const inquiry = await owner.call('startInquiry', { subject: 'Pick-up', text: 'A custody matter' });
  const videoUrl = await uploadVideo(facility);
  const reel = await staff.call('postReel', { title: 'Finals', videoUrl });
  const { code } = await owner.call('createInvite', { id: childId });
  await staff.call('announce', { title: 'Welcome', body: 'Doors open at 8.' });
  const firstOf = async (list) => (await owner.call(list)).items[0].id as string;
  const passToken = await passOf(owner, childId);

  /** By a path's first segment. */
  const familyIds = {
    bookings: booking.id,
    'booking-requests': booking.id,
    'coach-requests': owner.id,
    'court-requests': courtRequest.id,
    inquiries: inquiry.id,
    notifications: await firstOf('listNotifications'),
    payments: await firstOf('listPayments'),
    players: childId,
    registrations: team.registrationId,
    teams: team.id,
    users: owner.id,
    waivers: await firstOf('listWaivers'),
  };
  const sharedIds = {
    divisions: division.id,
    games: game.id,
    reels: reel.id,
    slots: freeSlot.id,
    tournaments: later.id,
  };
  const familyFields = {
    ...{ teamId: team.id, itemId: team.registrationId, guardianId: owner.id },
    ...{ playerId: childId, signedForId: childId, forUserId: childId },
  };
  const { status: _, ...tournamentFields } = later;
  const values = {
    ...{ ...familyFields, ...tournamentFields, ...division, ...sides, ...hour, code, videoUrl },
    ...{ divisions: [division], divisionId: division.id, slotId: freeSlot.id },
    ...{ email: 'new@example.com', password: PASSWORD, currentPassword: PASSWORD, dob: '1990-01-01' },
    ...{ search: 'Storm', subject: 'Hello', text: 'Hello', body: 'Hello', reason: 'A mistake' },
    ...{
      version: 1,
      signedName: owner.name,
      agreed: true,
      itemType: 'registration',
      players: [{ name: 'Sam' }],
    },
    ...{ roles: ['parent', 'coach'], granted: true, approved: true, timesPosted: true },
    ...{
      type: 'camera',
      slotStart: hour.startAt,
      slotEnd: hour.startAt + HOUR,
      priceCents: 100,
      minutes: 30,
    },
    ...{ alertType: 'health_fail', enabled: true, checkIns: [scanOf(passToken, facility.clock.now())] },
  };
  const resourceOf = (name: EndpointName) => contract[name].path.split('/')[1];

  function inputFor(name: EndpointName) {
    const resource = resourceOf(name);
    const known = { ...values, id: { ...familyIds, ...sharedIds }[resource] };
    if (name === 'claimSetup') known.code = SETUP_CODE;
    if (name === 'addTeamPlayer') known.name = known.dob = undefined;
    const input = Object.fromEntries(fieldsOf(name).map(([field]) => [field, known[field]]));
    contract[name].input.parse(input);
    return input;
  }

  /** Whether that input acts on one of the family's records. A list's filter does not. */
  function namesFamilyRecord(name: EndpointName) {
    const endpoint = contract[name];
    if (pathParams(endpoint).length > 0) return resourceOf(name) in familyIds;
    return endpoint.method !== 'GET' && fieldsOf(name).some(([field]) => field in familyFields);
  }

  const { dob } = (await owner.call('getFamily')).children[0];
  const secrets = [...Object.values(profile), dob!, passToken, 'asthma', 'birthday', 'custody'];
  return { owner, inputFor, namesFamilyRecord, secrets };
}
