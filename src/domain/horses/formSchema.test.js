import { createHorseFormSchema, toHorseFormValues } from './formSchema';

function parseForm(values, options) {
  const defaultValues = toHorseFormValues({ name: 'Bella', sex: 'mare' });
  return createHorseFormSchema('2027-01-09', options).safeParse({ ...defaultValues, ...values });
}

test('blank optional fields become null', () => {
  expect(parseForm({ breed: '  ' }).data).toMatchObject({
    breed: null,
    heightCm: null,
    microchip: null,
    sireName: null,
  });
});

test('a gelding cannot stay breeding only', () => {
  expect(parseForm({ sex: 'gelding', breedingOnly: true }).data.breedingOnly).toBe(false);
});

test('a registration without a number is dropped', () => {
  expect(parseForm({ registrationNumbers: [{ body: 'FEI', number: '' }] }).data.registrationNumbers).toEqual(
    [],
  );
});

test('a mare with an active cycle cannot change sex', () => {
  expect(parseForm({ sex: 'gelding' }, { hasActiveCycle: true }).error.issues).toMatchObject([
    { path: ['sex'], message: 'This mare has an active breeding cycle. Close it before you change her sex.' },
  ]);
});

test.each([
  ['Enter the horse’s name.', { name: ' ' }],
  ['Use 60 characters or fewer.', { name: 'x'.repeat(61) }],
  ['Choose mare, stallion or gelding.', { sex: null }],
  ['The date of birth can’t be in the future.', { dateOfBirth: '2027-01-10' }],
  ['Enter a year from 1900 to 2027.', { birthYear: '15' }],
  ['Say who issued this number.', { registrationNumbers: [{ body: '', number: '104PV85' }] }],
  ['A horse can have up to 30 tags.', { tags: Array.from({ length: 31 }, (_, index) => index).join() }],
  ['A horse can have up to 50 photos.', { photoIds: Array(51).fill('photo') }],
])('invalid input gets the message "%s"', (message, values) => {
  expect(parseForm(values).error.issues).toMatchObject([{ message }]);
});
