import { z } from 'zod';
import { makeRequiredTextInput } from '../forms/inputSchemas';
import { toSearchKey } from '../text/search';
import { isTimeZone } from '../time/timeZones';

export const stableFormSchema = z.object({
  name: makeRequiredTextInput(60, 'Enter your stable’s name.'),
  timeZone: z.string('Choose a time zone.').refine(isTimeZone, 'Choose a time zone.'),
});

/** The typed name must equal `stableName`, apart from the case and punctuation that a keyboard changes. */
export function createDeletionFormSchema(stableName) {
  const isStableName = (name) => name !== '' && toSearchKey(name) === toSearchKey(stableName);
  return z.object({
    name: z.string().refine(isStableName, `That isn’t the name. Type ${stableName} to confirm.`),
  });
}
