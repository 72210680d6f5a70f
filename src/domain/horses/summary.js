import { joinDetails } from '../text/format';
import { formatAge, getAge } from './age';
import { SEX_LABELS } from './schema';

const ADULT_AGE_YEARS = 4;
const YOUNG_SEX_LABELS = { ...SEX_LABELS, mare: 'Filly', stallion: 'Colt' };

export function formatSex(horse, today) {
  const age = getAge(horse, today);
  const isYoung = age !== null && age.yearCount < ADULT_AGE_YEARS;
  return (isYoung ? YOUNG_SEX_LABELS : SEX_LABELS)[horse.sex];
}

/** Returns "Mare · 11 yrs · Bay". */
export function formatHorseSummary(horse, today) {
  return joinDetails([formatSex(horse, today), formatAge(horse, today), horse.colour]);
}

/** Returns "Sire × Damsire", "By Sire", or null without a sire. */
export function formatShortPedigree({ sireName, damsireName }) {
  if (!sireName) {
    return null;
  }
  return damsireName ? `${sireName} × ${damsireName}` : `By ${sireName}`;
}
