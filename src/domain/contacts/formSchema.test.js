import { contactFormSchema, toContactFormValues } from './formSchema';

test('the contact form stores blank details as null', () => {
  expect(contactFormSchema.parse(toContactFormValues({ name: ' Piet ', email: ' ' }))).toEqual({
    name: 'Piet',
    type: 'client',
    company: null,
    phone: null,
    email: null,
    notes: null,
    horseIds: [],
  });
});

test.each([
  [{ name: '' }, 'Enter a name.'],
  [{ phone: 'ask Tom' }, 'That doesn’t look like a phone number.'],
  [{ email: 'piet@' }, 'That doesn’t look like an email address.'],
  [{ notes: 'a'.repeat(4001) }, 'Use 4,000 characters or fewer.'],
])('the contact form rejects invalid input %#', (fields, expectedMessage) => {
  const { error } = contactFormSchema.safeParse(toContactFormValues({ name: 'Piet', ...fields }));

  expect(error.issues[0].message).toBe(expectedMessage);
});
