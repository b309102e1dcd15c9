import { DAY_MS } from '../../domain/time';
import { layOutStockChart } from './stockChartLayout';

const LEVELS = [
  { at: 0, quantity: 40_00 },
  { at: 20 * DAY_MS, quantity: 20_00 },
];

test('the projection reaches zero at the run-out time', () => {
  expect(layOutStockChart(LEVELS, 40 * DAY_MS)).toMatchObject({
    current: { x: 0.5, y: 0.5 },
    projection: { x: 1, y: 0 },
  });
});

test('the line slopes through doses and rises vertically at a refill', () => {
  const levels = [...LEVELS, { at: 40 * DAY_MS, quantity: 40_00 }];

  expect(layOutStockChart(levels, null)?.history).toEqual([
    { x: 0, y: 1 },
    { x: 0.5, y: 0.5 },
    { x: 1, y: 0.5 },
    { x: 1, y: 1 },
  ]);
});

test('a long supply is cut off after 60 days, at the level of that day', () => {
  expect(layOutStockChart(LEVELS, 140 * DAY_MS)).toMatchObject({
    to: 80 * DAY_MS,
    projection: { x: 1, y: 0.25 },
  });
});

test('negative stock is drawn at zero', () => {
  const levels = [...LEVELS, { at: 30 * DAY_MS, quantity: -2_00 }];

  expect(layOutStockChart(levels, null)).toMatchObject({
    current: { x: 1, y: 0 },
    projection: null,
  });
});

test('a new item without doses has no chart', () => {
  expect(layOutStockChart([{ at: 0, quantity: 40_00 }], null)).toBeNull();
});
