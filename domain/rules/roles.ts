export const ROLES = ['player', 'parent', 'coach', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const REQUESTABLE_ROLES = ['player', 'parent', 'coach'] as const;
export type RequestableRole = (typeof REQUESTABLE_ROLES)[number];

export const ADULT_ROLES: readonly Role[] = ['parent', 'coach'];

export function isStaff({ roles }: { roles: readonly Role[] }): boolean {
  return roles.includes('staff');
}

/** Staff have every coach tool. */
export function hasCoachTools(member: { roles: readonly Role[] }): boolean {
  return member.roles.includes('coach') || isStaff(member);
}
