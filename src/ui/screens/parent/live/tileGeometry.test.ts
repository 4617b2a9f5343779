import { getGridShape, getTileStyle } from './tileGeometry';

test.each([
  { tileCount: 1, isLandscape: false, columnCount: 1, rowCount: 1 },
  { tileCount: 2, isLandscape: false, columnCount: 1, rowCount: 2 },
  { tileCount: 2, isLandscape: true, columnCount: 2, rowCount: 1 },
  { tileCount: 5, isLandscape: false, columnCount: 2, rowCount: 3 },
  { tileCount: 9, isLandscape: true, columnCount: 3, rowCount: 3 },
])(
  'arranges $tileCount tiles as $columnCount by $rowCount when isLandscape is $isLandscape',
  ({ tileCount, isLandscape, ...expectedShape }) => {
    expect(getGridShape(tileCount, { isLandscape })).toEqual(expectedShape);
  },
);

test('fills a row before it starts the next', () => {
  expect(getTileStyle(2, { columnCount: 2, rowCount: 2 })).toMatchObject({ left: '0%', top: '50%' });
});
