import { phone as parsePhoneNumber } from 'phone';
import { toDialString } from '../text/phoneNumbers';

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
