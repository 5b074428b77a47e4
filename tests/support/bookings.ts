import type { Sent } from '../../domain/contract';
import { daysAfter } from '../../domain/rules/calendar';
import { facilityInstant, HOUR } from '../../domain/rules/facilityTime';
import type { Facility, Member } from './facility';

/** Tomorrow at this whole hour on the facility's clock. */
export function tomorrowAt(facility: Facility, hour: number) {
  return facilityInstant(daysAfter(facility.clock.today(), 1)) + hour * HOUR;
}

/** An hour of training tomorrow, for $60. */
export async function publishSlot(facility: Facility, hour = 16, fields: Partial<Sent<'publishSlot'>> = {}) {
  const slotStart = tomorrowAt(facility, hour);
  const slot = {
    type: 'training',
    slotStart,
    slotEnd: slotStart + HOUR,
    priceCents: 6000,
    ...fields,
  } as const;
  return (await facility.staff()).call('publishSlot', slot);
}

export async function notificationsOf(member: Member, type: string) {
  return (await member.call('listNotifications')).items.filter((one) => one.type === type);
}
