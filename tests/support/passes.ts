import { randomUUID } from 'node:crypto';
import type { Facility, Member } from './facility';

/** The token of a member's own pass, or of their child's. */
export async function passOf(member: Member, userId = member.id) {
  return (await member.call('listMyPasses')).items.find((pass) => pass.userId === userId)!.token;
}

/** New members, and the token of each one's pass. */
export function passesFor(facility: Facility, ...names: string[]) {
  return Promise.all(names.map(async (name) => passOf(await facility.member({ name }))));
}

export function scanOf(passToken: string, scannedAt: number, deviceId = 'other-phone') {
  return { id: randomUUID(), passToken, scannedAt, deviceId };
}

/** Syncs scans as another desk phone would, and gives their results. */
export async function syncScansOf(facility: Facility, ...checkIns: { id: string }[]) {
  return (await (await facility.staff()).call('syncCheckIns', { checkIns })).results;
}
