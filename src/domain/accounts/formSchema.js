import { z } from 'zod';
import { emailInputSchema, makeRequiredTextInput } from '../forms/inputSchemas';

export const displayNameSchema = makeRequiredTextInput(60, 'Enter your name.');

export const signInFormSchema = z.object({
  email: emailInputSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  email: emailInputSchema,
  password: z.string().min(8, 'Use at least 8 characters.').max(128, 'Use 128 characters or fewer.'),
});

export const passwordResetFormSchema = z.object({ email: emailInputSchema });
