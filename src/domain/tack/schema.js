import { z } from 'zod';
import { idSchema, makeEnum, optionalTextSchema } from '../records/fieldSchemas';

export const TACK_TYPE_LABELS = {
  saddle: 'Saddle',
  bridle: 'Bridle',
  bit: 'Bit',
  girth: 'Girth',
  pad: 'Pad',
  boots: 'Boots',
  rug: 'Rug',
  other: 'Other',
};

export const tackItemSchema = z.object({
  horseId: idSchema,
  type: makeEnum(TACK_TYPE_LABELS),
  description: z.string(),
  size: optionalTextSchema,
});
