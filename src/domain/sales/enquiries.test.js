import { buildEnquiry } from '../../../test/support/factories';
import { buildReplyUrl, enquiryFormSchema } from './enquiries';

describe('enquiries', () => {
  const values = { name: 'Marit', email: 'marit@buyer.example', message: 'Hello' };

  test('a line break counts as one character of a message', () => {
    expect(enquiryFormSchema.parse({ ...values, message: `a\r\n${'b'.repeat(1998)}` }).message).toHaveLength(
      2000,
    );
  });

  test('a name is kept to one line', () => {
    expect(enquiryFormSchema.parse({ ...values, name: 'Marit\r\nde Wit' }).name).toBe('Marit de Wit');
  });

  test('the text of an enquiry adds no header to the reply', () => {
    const { searchParams } = new URL(
      buildReplyUrl(buildEnquiry({ message: 'Tack &bcc=other@buyer.example' }), 'Salt & Pepper'),
    );

    expect([...searchParams.keys()]).toEqual(['subject', 'body']);
  });
});
