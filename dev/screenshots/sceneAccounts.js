// The values of a scene's `getAccount` that several areas share.
import { seedStable } from '../seed/emulatorAdmin';

// Both have the maximum length of 60 characters.
export const LONG_HORSE_NAME = 'Kilkenny Castle’s Magnificent Midsummer Night van het Hof II';
export const LONG_PERSON_NAME = 'Wilhelmina Featherstonehaugh-Cholmondeley van der Westhuizen';

export const getNoAccount = () => null;
export const getVet = ({ accounts }) => accounts.vet;
export const getStableHand = ({ accounts }) => accounts.stableHand;

/** Returns the owner of a new, empty stable, with its `stableId`. */
export async function seedOwner() {
  const { stableId, owner } = await seedStable();
  return { ...owner, stableId };
}
