import { z } from 'zod';
import { makeOptionalTextInput, makeRequiredTextInput } from '../forms/inputSchemas';
import { MAX_HORSE_NAME_LENGTH } from '../horses/schema';
import { dateSchema, makeEnum } from '../records/fieldSchemas';
import { formatDate } from '../time/format';
import { findOutOfOrderEvent } from './cycles';
import { BREEDING_EVENT_LABELS, BREEDING_METHOD_LABELS, DEFAULT_EMBRYO_AGE_DAYS } from './schema';

export const MAX_FLUSH_EMBRYO_COUNT = 10;
export const EMBRYO_AGES_IN_DAYS = [5, 6, 7, 8, 9, 10];

const FUTURE_DATE_MESSAGE = 'The date can’t be in the future.';

const labelInputSchema = makeRequiredTextInput(40, 'Enter a label.');
const ageDaysSchema = z.literal(EMBRYO_AGES_IN_DAYS);

/** `getMareError(mareId)` returns why that mare cannot start a cycle, or null. */
export function createCycleFormSchema({ today, getMareError }) {
  const isFromEmbryo = ({ method, sourceEmbryoId }) => method === 'embryoTransfer' && sourceEmbryoId !== null;
  return z
    .object({
      mareId: z
        .string('Choose the mare.')
        .refine((mareId) => !getMareError(mareId), { error: ({ input }) => getMareError(input) }),
      method: makeEnum(BREEDING_METHOD_LABELS),
      sourceEmbryoId: z.string().nullable(),
      stallionId: z.string().nullable(),
      stallionName: makeOptionalTextInput(MAX_HORSE_NAME_LENGTH),
      startDate: dateSchema,
    })
    .refine((values) => isFromEmbryo(values) || values.stallionName !== null, {
      path: ['stallionName'],
      message: 'Enter the stallion.',
    })
    .refine((values) => !isFromEmbryo(values) || values.startDate <= today, {
      path: ['startDate'],
      message: FUTURE_DATE_MESSAGE,
    })
    .transform((values) => ({
      ...values,
      sourceEmbryoId: isFromEmbryo(values) ? values.sourceEmbryoId : null,
    }));
}

export function toCycleFormValues(cycle) {
  return {
    mareId: cycle.mareId ?? null,
    method: cycle.method ?? 'ai',
    sourceEmbryoId: cycle.sourceEmbryoId ?? null,
    stallionId: cycle.stallionId ?? null,
    stallionName: cycle.stallionName ?? '',
    startDate: cycle.startDate,
  };
}

/** An event of `type` must be dated in order with the cycle's `events`. Only a flush uses the embryo fields. */
export function createEventFormSchema({ type, events, today }) {
  function describeWrongOrder({ input: date }) {
    const event = findOutOfOrderEvent(events, { type, date });
    return `This can’t be ${date < event.date ? 'before' : 'after'} “${BREEDING_EVENT_LABELS[event.type]}” on ${formatDate(event.date)}.`;
  }
  return z
    .object({
      date: dateSchema
        .refine((date) => date <= today, FUTURE_DATE_MESSAGE)
        .refine((date) => !findOutOfOrderEvent(events, { type, date }), { error: describeWrongOrder }),
      notes: makeOptionalTextInput(4000),
      embryos: z.array(z.object({ label: labelInputSchema })),
      ageDays: ageDaysSchema,
      isClosingCycle: z.boolean(),
    })
    .transform(({ embryos, ...values }) => ({ ...values, labels: embryos.map(({ label }) => label) }));
}

export function toEventFormValues(event) {
  return {
    date: event.date,
    notes: event.notes ?? '',
    embryos: event.embryos ?? [],
    ageDays: DEFAULT_EMBRYO_AGE_DAYS,
    isClosingCycle: true,
  };
}

export const embryoFormSchema = z.object({
  label: labelInputSchema,
  donorMareName: makeRequiredTextInput(MAX_HORSE_NAME_LENGTH, 'Enter the donor mare.'),
  sireId: z.string().nullable(),
  sireName: makeRequiredTextInput(MAX_HORSE_NAME_LENGTH, 'Enter the sire.'),
  ageDays: ageDaysSchema,
});

export function toEmbryoFormValues(embryo) {
  return {
    label: embryo.label ?? '',
    donorMareName: embryo.donorMareName ?? '',
    sireId: embryo.sireId ?? null,
    sireName: embryo.sireName ?? '',
    ageDays: embryo.ageDays ?? DEFAULT_EMBRYO_AGE_DAYS,
  };
}
