import { phone as parsePhoneNumber } from 'phone';

/** Returns the digits to dial for `phone`, without an extension or the "(0)" that follows a country code. */
export function toDialString(phone) {
  const [number = ''] = /\+?\d[\d\s()./\-‐‑–]*/.exec(phone) ?? [];
  return number.replace('(0)', '').replace(/[^\d+]/g, '');
}

/** WhatsApp needs a country code. That of `regionCode` is assumed only for a valid mobile number there. */
function getWhatsAppUrl(dialString, regionCode) {
  const internationalString = dialString.replace(/^00/, '+');
  const number = internationalString.startsWith('+')
    ? internationalString
    : regionCode && parsePhoneNumber(dialString, { country: regionCode }).phoneNumber;
  return /^\+\d{8,15}$/.test(number) ? `https://wa.me/${number.slice(1)}` : null;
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
