import { z } from 'zod';
import { LIMITS } from '../limits';
import { isDay } from '../rules/calendar';
import { readPhone } from '../rules/phone';
import { byteCount, cleanText, codePointCount, countOf, isBlank, nameKey, nameWords } from '../rules/text';

// PostgreSQL cannot store a NUL, and neither database a lone surrogate.
const UNSTORABLE = /[\0\p{Cs}]/u;
const LAST_INSTANT = Date.UTC(2200, 0);

type Text = z.ZodType<string, string>;

/** The limit counts the text as it is `stored`. */
function limitedText(emptyMessage: string, limit: number, stored = cleanText): z.ZodString {
  return z
    .string(emptyMessage)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unreadable character.')
    .refine(
      (text) => text.length <= limit || codePointCount(stored(text)) <= limit,
      `Use at most ${countOf(limit, 'character')}.`,
    );
}

/** One line of text: a name or a title. */
export function shortText(emptyMessage: string): Text {
  return limitedText(emptyMessage, LIMITS.name)
    .overwrite((text) => cleanText(text.replace(/\p{Cc}+/gu, ' ')))
    .min(1, emptyMessage);
}

/** A message or a note, saved whole. It may be blank unless `emptyMessage` is given. */
export function longText(emptyMessage?: string, limit: number = LIMITS.message): Text {
  const text = limitedText(emptyMessage ?? 'Send text.', limit, (typed) => typed);
  return emptyMessage ? text.refine((typed) => !isBlank(typed), emptyMessage) : text;
}

export const Id = z.string('Choose one.').regex(/^[^\0]{1,100}$/, 'Choose one.');
export const ById = z.object({ id: Id });

export const PersonName = shortText('Enter a name.').refine((name) => nameKey(name) !== '', 'Enter a name.');

export const Day = z.string('Enter a date.').refine(isDay, 'Enter a real date.').meta({ format: 'date' });

export const Instant = z.int('Enter a time.').min(0, 'Enter a time.').max(LAST_INSTANT, 'Enter a time.');

export const Cents = z
  .int('Enter an amount in dollars and cents.')
  .min(0, 'An amount cannot be negative.')
  .max(LIMITS.priceCents, 'The most is $100,000.');

export const Email = z
  .string('Enter your email.')
  .overwrite((email) => cleanText(email).toLowerCase())
  .min(1, 'Enter your email.')
  .max(254, 'Use at most 254 characters.')
  .regex(/^[^\s@\p{C}]+@[^\s@.,\p{C}]+(\.[^\s@.,\p{C}]+)+$/u, 'Enter an email like dana@example.com.');

/** Keyboards encode an accent in two ways, and both must open the account. */
export const Password = z.string('Enter your password.').normalize('NFC').min(1, 'Enter your password.');

export const NewPassword = z
  .string('Choose a password.')
  .normalize('NFC')
  .refine(
    (password) => codePointCount(password) >= LIMITS.passwordMinLength,
    `Use at least ${LIMITS.passwordMinLength} characters.`,
  )
  .refine(
    (password) => byteCount(password) <= LIMITS.passwordBytes,
    `Use at most ${LIMITS.passwordBytes} bytes: that many plain letters, or fewer with accents.`,
  );

const PHONE_HELP = 'Enter a number with its area code, like 602-555-0142. Start with + for other countries.';
export const Phone = z
  .string(PHONE_HELP)
  .overwrite((typed) => readPhone(typed) ?? '')
  .min(1, PHONE_HELP);

/** A setup, reset or invitation code, in any letter case and spacing. */
export const Code = z
  .string('Enter the code.')
  .trim()
  .min(1, 'Enter the code.')
  .max(200, 'That is not a code.');

export const SearchText = limitedText('Type a name.', LIMITS.name).refine(
  // Two characters are a whole name in scripts without an alphabet.
  (text) =>
    [...new Set(nameWords(text))].join('').length >= LIMITS.searchMinLetters ||
    /\p{Ideographic}{2}/u.test(text),
  `Type at least ${LIMITS.searchMinLetters} letters.`,
);

export const Paged = z.object({ cursor: Id.optional() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** Enough to show someone in a list. */
export const Named = z.object({ id: z.string(), name: z.string() });
export type Named = z.infer<typeof Named>;
