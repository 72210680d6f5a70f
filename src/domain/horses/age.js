import { getYear } from '../time/calendar';

const MONTHS_PER_YEAR = 12;

export function getBirthYear(horse) {
  return horse.dateOfBirth ? getYear(horse.dateOfBirth) : horse.birthYear;
}

function countCompletedMonths(startDate, endDate) {
  const [startYear, startMonth, startDay] = startDate.split('-').map(Number);
  const [endYear, endMonth, endDay] = endDate.split('-').map(Number);
  const monthCount = (endYear - startYear) * MONTHS_PER_YEAR + endMonth - startMonth;
  return Math.max(0, endDay < startDay ? monthCount - 1 : monthCount);
}

/** Returns `{ yearCount, monthCount }` on `today`, or null. `monthCount` is null if only the year is known. */
export function getAge(horse, today) {
  if (horse.dateOfBirth) {
    const monthCount = countCompletedMonths(horse.dateOfBirth, today);
    return { yearCount: Math.floor(monthCount / MONTHS_PER_YEAR), monthCount };
  }
  if (horse.birthYear) {
    return { yearCount: Math.max(0, getYear(today) - horse.birthYear), monthCount: null };
  }
  return null;
}

export function formatAge(horse, today) {
  const age = getAge(horse, today);
  if (!age) {
    return null;
  }
  if (age.yearCount > 0) {
    return age.yearCount === 1 ? '1 yr' : `${age.yearCount} yrs`;
  }
  if (age.monthCount === null) {
    return 'Under 1 yr';
  }
  return age.monthCount === 0 ? 'Newborn' : `${age.monthCount} mo`;
}
