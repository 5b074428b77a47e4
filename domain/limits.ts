const KB = 1024;
const MB = KB * KB;

/** Every stated limit. Lengths of text count code points. */
export const LIMITS = {
  jsonBytes: 256 * KB,
  name: 100,
  message: 2000,
  waiverText: 50_000,
  passwordMinLength: 8,
  passwordBytes: 72,
  teamPlayers: 50,
  divisions: 100,
  priceCents: 10_000_000,
  pastedListBytes: 200 * KB,
  flyerBytes: 15 * MB,
  reelBytes: 500 * MB,
  scansPerSync: 500,
  wrongGuesses: 10,
  signUpsPerHour: 300,
  searchMinLetters: 3,
  pageSize: 50,
} as const;
