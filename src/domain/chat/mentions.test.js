import { formatMessageText, toPreviewText } from './mentions';

test('formatMessageText shows the current name of a mention', () => {
  expect(formatMessageText('Ask <@tom>', () => 'Thomas')).toBe('Ask @Thomas');
});

test('toPreviewText drops a mention that its cut would split', () => {
  expect(toPreviewText(`${'a'.repeat(196)}<@okafor>`)).toBe('a'.repeat(196));
});
