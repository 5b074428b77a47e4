import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The number in E.164, or null when it cannot be one. It is a US number unless it starts with `+`. */
export function readPhone(text: string): string | null {
  const visible = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const phone = parsePhoneNumberFromString(visible.replace(/\s/g, ' '), 'US');
  // Seven digits dial a neighbour, and we could not call them back.
  const lacksAreaCode = phone?.countryCallingCode === '1' && !/^[2-9]\d{9}$/.test(phone.nationalNumber);
  return phone?.isPossible() && !lacksAreaCode ? phone.number : null;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.countryCallingCode === '1' ? phone.formatNational() : phone.formatInternational();
}
