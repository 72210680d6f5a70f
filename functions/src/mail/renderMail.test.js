import { renderMail } from './renderMail';

const CONTENT = {
  heading: 'Join <b>Hill & Dale</b>',
  paragraphs: ['Welcome'],
  steps: ['Install', 'Accept'],
  footer: 'Bye',
};

test('renderMail escapes text in the HTML', () => {
  expect(renderMail(CONTENT).html).toContain('Join &lt;b&gt;Hill &amp; Dale');
});

test('renderMail gives the same content as plain text', () => {
  expect(renderMail(CONTENT).text).toBe('Join <b>Hill & Dale</b>\n\nWelcome\n\n1. Install\n2. Accept\n\nBye');
});
