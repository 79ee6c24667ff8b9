import { edgeSpeed, shiftOf, slotNear } from './slots';

const grid = {
  count: 5,
  columns: 2,
  at: (index) => ({ x: (index % 2) * 100, y: Math.floor(index / 2) * 50, width: 100, height: 50 }),
};
const HEIGHTS = [30, 80, 50, 40];
const rows = {
  count: 4,
  columns: 1,
  at: (index) => ({ x: 0, y: [0, 30, 110, 160][index], width: 300, height: HEIGHTS[index] }),
};
const tops = (from, to) => HEIGHTS.map((_, index) => rows.at(index).y + shiftOf(rows, index, from, to).y);

test('a point finds its slot, or the nearest one', () => {
  const points = [
    [150, 60],
    [-20, -20],
    [150, 120],
    [900, 900],
  ];
  expect(points.map(([x, y]) => slotNear(grid, { x, y }))).toEqual([3, 0, 4, 4]);
  expect([29, 30, 159].map((y) => slotNear(rows, { x: 10, y }))).toEqual([0, 1, 2]);
});

test('tiles make way by one slot, round the ends of rows', () => {
  expect([0, 1, 2, 3].map((index) => shiftOf(grid, index, 0, 2))).toEqual([
    { x: 0, y: 50 },
    { x: -100, y: 0 },
    { x: 100, y: -50 },
    { x: 0, y: 0 },
  ]);
});

test('rows of differing heights make way with no gap or overlap', () => {
  expect(tops(0, 2)).toEqual([130, 0, 80, 160]);
  expect(tops(3, 1)).toEqual([0, 70, 150, 30]);
});

test('only the edges scroll, and no faster beyond them', () => {
  expect([10, 300, 590].map((y) => Math.sign(edgeSpeed(y, 600)))).toEqual([-1, 0, 1]);
  expect(edgeSpeed(900, 600)).toBe(edgeSpeed(600, 600));
});
