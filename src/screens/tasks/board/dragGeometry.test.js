import { findDropTarget, getEdgeScrollStep, getRowOffset } from './dragGeometry';

const ROWS = [
  { top: 30, height: 80 },
  { top: 110, height: 80 },
];
const PHONE = {
  width: 390,
  height: 600,
  listTop: 56,
  lists: [{ status: 'todo', firstIndex: 20, rows: ROWS }],
};
const TABLET = {
  ...PHONE,
  width: 900,
  lists: ['todo', 'inProgress', 'done'].map((status) => ({ status, firstIndex: 0, rows: ROWS })),
};

test.each([
  ['a column tab', PHONE, { x: 350, y: 20 }, { status: 'done', index: null }],
  ['a scrolled list', PHONE, { x: 350, y: 120 }, { status: 'todo', index: 21 }],
  ['the end of another column', TABLET, { x: 450, y: 500 }, { status: 'inProgress', index: 2 }],
])('findDropTarget finds %s', (_description, geometry, point, expected) => {
  expect(findDropTarget(geometry, point)).toEqual(expected);
});

test.each([
  ['down', 'todo', 3, [0, -80, 0]],
  ['up', 'todo', 0, [80, 0, 0]],
  ['into another column', 'done', 2, [0, 80, 80]],
])(
  'getRowOffset shifts the rows for the second card dragged %s',
  (_description, status, targetIndex, expected) => {
    const source = { status: 'todo', index: 1, height: 80 };

    const offsets = [0, 2, 3].map((index) =>
      getRowOffset({ status, index }, source, { status, index: targetIndex }),
    );

    expect(offsets).toEqual(expected);
  },
);

test.each([
  ['over the tabs', 20, 0],
  ['at the top edge', 56, -16],
  ['in the middle', 300, 0],
  ['near the bottom edge', 564, 8],
  ['below the board', 700, 16],
])('getEdgeScrollStep %s', (_description, y, expected) => {
  expect(getEdgeScrollStep(PHONE, y)).toBe(expected);
});
