import { data as currencies } from 'currency-codes';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD', 'CHF', 'AUD', 'CAD'];
const CURRENCIES_BY_CODE = new Map(currencies.map((currency) => [currency.code, currency]));

/** Returns the ISO 4217 number of digits in the minor unit: 2 for EUR, 0 for JPY and 3 for KWD. */
export function getMinorUnitDigits(currencyCode) {
  return CURRENCIES_BY_CODE.get(currencyCode)?.digits ?? 2;
}

/** Returns `currencyCode` if ISO 4217 lists it, and otherwise the most common currency. */
export function toKnownCurrency(currencyCode) {
  return CURRENCIES_BY_CODE.has(currencyCode) ? currencyCode : COMMON_CURRENCIES[0];
}

/** Returns an option per currency, the common ones first. ISO 4217 gives metals and test codes a "ZZ" country. */
export function listCurrencyOptions() {
  const moneyCodes = currencies.filter(({ countries }) => !/^zz/i.test(countries[0])).map(({ code }) => code);
  return [...new Set([...COMMON_CURRENCIES, ...moneyCodes])].map((code) => {
    const { currency, countries } = CURRENCIES_BY_CODE.get(code);
    return { value: code, label: code, description: currency, keywords: countries };
  });
}
