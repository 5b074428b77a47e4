export const colors = {
  /** For graphics, and for text on dark. */
  orange: '#FF4000',
  /** Under white text. */
  orangeFill: '#DD3800',
  /** For text on light. */
  orangeText: '#C73200',
  orangeTint: '#FFE6D8',
  /** For text on the orange tint. */
  orangeDeep: '#BD2F00',
  ink: '#111111',
  bar: '#222222',
  quiet: '#666666',
  edge: '#8D8D8D',
  rule: '#EEEEEE',
  field: '#F4F4F4',
  white: '#FFFFFF',
  bad: '#D50000',
  badTint: '#FCE3E3',
  good: '#007F2B',
  goodTint: '#E8F6EC',
  waiting: '#8C6B00',
  waitingTint: '#FFF8E1',
  ghost: 'rgba(0, 0, 0, 0.15)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  trackOnDark: '#555555',
} as const;

/** The colours that text and icons may take. */
export const tones = {
  ink: colors.ink,
  quiet: colors.quiet,
  accent: colors.orangeText,
  bright: colors.orange,
  chosen: colors.orangeDeep,
  inverse: colors.white,
  good: colors.good,
  waiting: colors.waiting,
  bad: colors.bad,
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 1px 5px rgba(0, 0, 0, 0.16)',
  floating: '0 3px 8px rgba(0, 0, 0, 0.25)',
} as const;
