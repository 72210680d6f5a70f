import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the digits to dial for `phone`, without an extension or the "(0)" that follows a country code. */
export function toDialString(phone) {
  const [number = ''] = /\+?\d[\d\s()./\-‐‑–]*/.exec(phone) ?? [];
  return number.replace('(0)', '').replace(/[^\d+]/g, '');
}

/** WhatsApp needs a country code. That of `regionCode` is assumed only for a number that is valid there. */
function getWhatsAppUrl(dialString, regionCode) {
  const number = parsePhoneNumberFromString(dialString, regionCode);
  const isUsable = dialString.startsWith('+') ? number?.isPossible() : number?.isValid();
  return isUsable ? `https://wa.me/${number.number.slice(1)}` : null;
}

/** Returns the `{ call, message, whatsApp, email }` URLs of a contact. Each is null if its details allow none. */
export function getContactUrls({ phone, email }, regionCode) {
  const dialString = phone && toDialString(phone);
  return {
    call: phone && `tel:${dialString}`,
    message: phone && `sms:${dialString}`,
    whatsApp: phone && getWhatsAppUrl(dialString, regionCode),
    email: email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
  };
}
