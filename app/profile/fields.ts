export const NAME_FIELD = {
  label: 'Full name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

export const PHONE_FIELD = { label: 'Phone', autoComplete: 'tel', inputMode: 'tel' } as const;
