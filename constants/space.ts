export const space = { none: 0, xs: 5, sm: 10, md: 15, lg: 20, xl: 30, xxl: 40 } as const;

export type Space = keyof typeof space;

export const gutter = space.lg;

export const radii = { sm: 5, md: 10, card: 12, lg: 20, round: 999 } as const;

export const sizes = { touch: 44, button: 48, field: 52, avatar: 40, column: 520 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 40, hero: 72 } as const;
