import { z } from 'zod';
import { makeOptionalTextInput } from '../forms/inputSchemas';
import { MAX_HORSE_NAME_LENGTH } from '../horses/schema';

export const ancestorNameSchema = makeOptionalTextInput(MAX_HORSE_NAME_LENGTH);

export const ancestorFormSchema = z.object({ name: ancestorNameSchema });
