import { splitMessageText } from './messageParts';

test('splitMessageText separates mentions, links and text', () => {
  expect(splitMessageText('<@tom> see example.com/times.')).toEqual([
    { userId: 'tom' },
    { text: ' see ' },
    { text: 'example.com/times', url: 'https://example.com/times' },
    { text: '.' },
  ]);
});

test('splitMessageText does not link a file URL', () => {
  expect(splitMessageText('file:///photos/bella')).toEqual([{ text: 'file:///photos/bella' }]);
});
