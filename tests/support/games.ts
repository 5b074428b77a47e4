import { daysAfter } from '../../domain/rules/calendar';
import { facilityInstant } from '../../domain/rules/facilityTime';
import type { Facility } from './facility';

/** A two-day tournament with Heat 10U and Mesa Storm registered, and a way to add games between them. */
export async function eventWithTeams(facility: Facility, startDate = facility.clock.today()) {
  const staff = await facility.staff();
  const event = await facility.tournament({ startDate, endDate: daysAfter(startDate, 1) });
  const divisionId = event.divisions[0]!.id;
  const [coach, rival] = [await facility.member({ name: 'Dana Ruiz' }), await facility.member()];
  const heat = await facility.registeredTeam(coach, divisionId, 'Heat 10U');
  const storm = await facility.registeredTeam(rival, divisionId, 'Mesa Storm');
  const gameAt = (time: string, fields = {}) => ({
    divisionId,
    court: 'Court 1',
    homeTeamId: heat.id,
    awayTeamId: storm.id,
    startAt: facilityInstant(startDate, time),
    timesPosted: true,
    ...fields,
  });
  const addGame = (time: string, fields = {}) => staff.call('createGame', gameAt(time, fields));
  return { staff, event, divisionId, coach, rival, heat, storm, gameAt, addGame };
}
