import { z } from 'zod';
import { makeRequiredTextInput } from '../forms/inputSchemas';
import { isTimeZone } from '../time/timeZones';

export const stableFormSchema = z.object({
  name: makeRequiredTextInput(60, 'Enter your stable’s name.'),
  timeZone: z.string('Choose a time zone.').refine(isTimeZone, 'Choose a time zone.'),
});
