/** Returns the digits to dial for `phone`, without an extension or the "(0)" that follows a country code. */
export function toDialString(phone) {
  const [number = ''] = /\+?\d[\d\s()./\-‐‑–]*/.exec(phone) ?? [];
  return number.replace('(0)', '').replace(/[^\d+]/g, '');
}
