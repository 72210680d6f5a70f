import { z } from 'zod';
import { emailInputSchema, makeRequiredTextInput } from '../forms/inputSchemas';
import { MAX_DISPLAY_NAME_LENGTH } from './displayName';

export const profileFormSchema = z.object({
  displayName: makeRequiredTextInput(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.'),
});

export const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export const signInFormSchema = passwordFormSchema.extend({ email: emailInputSchema });

export const signUpFormSchema = profileFormSchema.extend({
  email: emailInputSchema,
  password: z.string().min(8, 'Use at least 8 characters.').max(128, 'Use 128 characters or fewer.'),
});

export const passwordResetFormSchema = z.object({ email: emailInputSchema });
