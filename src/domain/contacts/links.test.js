import { getContactUrls } from './links';

test.each([
  ['+44 7700 900 412', 'tel:+447700900412'],
  ['+44 (0)1632 960204', 'tel:+441632960204'],
  ['(01632) 960-204 ext. 12', 'tel:01632960204'],
  ['\u202a+44\u00a07700\u2011900412\u202c', 'tel:+447700900412'],
])('the call URL of %j is %s', (phone, expectedUrl) => {
  expect(getContactUrls({ phone }, 'GB').call).toBe(expectedUrl);
});

test.each([
  ['+44 7700 900 412', 'NL', 'https://wa.me/447700900412'],
  ['06 12345678', 'NL', 'https://wa.me/31612345678'],
  ['06 12345678', 'US', null],
  ['06 12345678', null, null],
])('the WhatsApp URL of %j in region %s is %s', (phone, regionCode, expectedUrl) => {
  expect(getContactUrls({ phone }, regionCode).whatsApp).toBe(expectedUrl);
});

test('an email address cannot add headers to its URL', () => {
  expect(getContactUrls({ email: 'a@b.example?cc=c' }).email).toBe('mailto:a@b.example%3Fcc%3Dc');
});
