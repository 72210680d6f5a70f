import { z } from 'zod';
import { makeOptionalTextInput, makeParsedInput, makeRequiredTextInput } from '../forms/inputSchemas';
import { dateSchema, makeEnum } from '../records/fieldSchemas';
import { formatAmount, parseAmount } from './amount';
import { FEED_KIND_LABELS, FEED_SLOT_LABELS, FEED_UNIT_LABELS } from './schema';

const horseIdsSchema = z.array(z.string()).min(1, 'Choose at least one horse.');

function isMedication({ kind, isMedication: isMarked }) {
  return kind === 'supplement' && isMarked;
}

/** Turns the values of the feed item form into item fields, with `horseIds` and `slots` in place of one of each. */
export const feedItemFormSchema = z
  .object({
    horseIds: horseIdsSchema,
    slots: z.array(makeEnum(FEED_SLOT_LABELS)).min(1, 'Choose at least one feed time.'),
    kind: makeEnum(FEED_KIND_LABELS),
    product: makeRequiredTextInput(80, 'Enter the product.'),
    amount: makeParsedInput(parseAmount).pipe(z.number('Enter an amount.')),
    unit: makeEnum(FEED_UNIT_LABELS),
    isMedication: z.boolean(),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    instructions: makeOptionalTextInput(300),
  })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first.',
  })
  .refine((values) => !isMedication(values) || values.horseIds.length <= 1, {
    path: ['horseIds'],
    message: 'Add medication to one horse at a time.',
  })
  .transform((values) => ({ ...values, isMedication: isMedication(values) }));

/** Returns the initial values of the feed item form. `item` is partial for a new item, but has `startDate`. */
export function toFeedItemFormValues(item) {
  return {
    horseIds: item.horseId ? [item.horseId] : [],
    slots: item.slot ? [item.slot] : [],
    kind: item.kind ?? 'feed',
    product: item.product ?? '',
    amount: item.amount ? formatAmount(item) : '',
    unit: item.unit ?? 'kg',
    isMedication: item.isMedication ?? false,
    startDate: item.startDate,
    endDate: item.endDate ?? null,
    instructions: item.instructions ?? '',
  };
}

export const planCopyFormSchema = z.object({
  horseIds: horseIdsSchema,
  startDate: dateSchema,
  isReplacing: z.boolean(),
});
