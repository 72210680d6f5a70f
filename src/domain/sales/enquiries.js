import { z } from 'zod';
import { getContactUrls } from '../contacts/links';
import { emailInputSchema, makeRequiredTextInput } from '../forms/inputSchemas';

export const enquiryFormSchema = z.object({
  // The name also goes into mail headers, which hold one line.
  name: z
    .string()
    .transform((name) => name.replace(/\s+/g, ' '))
    .pipe(makeRequiredTextInput(120, 'Enter your name.')),
  email: emailInputSchema,
  // A browser submits each line break as two characters.
  message: z
    .string()
    .transform((message) => message.replaceAll('\r\n', '\n'))
    .pipe(makeRequiredTextInput(2000, 'Write a message.')),
});

/** Orders `enquiries` with the unread ones first, and otherwise newest first. */
export function sortEnquiries(enquiries) {
  return [...enquiries].sort(
    (first, second) => Number(first.read) - Number(second.read) || second.createdAt - first.createdAt,
  );
}

/** Returns the mailto URL of a reply that quotes `enquiry`. */
export function buildReplyUrl(enquiry, horseName) {
  const quotedLines = enquiry.message.split('\n').map((line) => `> ${line}`);
  const body = [`Hello ${enquiry.name},`, '', '', '', ...quotedLines].join('\r\n');
  return `${getContactUrls(enquiry).email}?subject=${encodeURIComponent(`Your enquiry about ${horseName}`)}&body=${encodeURIComponent(body)}`;
}
