import { LIMITS } from '@/domain/limits';

export const EMAIL_FIELD = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
} as const;

export const CURRENT_PASSWORD_FIELD = { password: true, autoComplete: 'current-password' } as const;

export const NEW_PASSWORD_FIELD = {
  password: true,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
} as const;
