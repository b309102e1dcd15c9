import { PALETTE_COLORS } from '../../src/domain/item';
import type { Sample, SampleItem } from './sample';

const MARGARET = 'Grandma Margaret';
const HAROLD = 'Grandad Harold';
const JOSEPHINE = 'Aunt Josephine Winterbottom';

const MORNING = ['08:00'];
const TWICE_DAILY = ['08:00', '18:00'];
const WITH_MEALS = ['08:00', '13:00', '18:00'];
const FOUR_TIMES_DAILY = ['08:00', '13:00', '18:00', '22:00'];

// The three longest names have the maximum length of 80 characters.
const ITEMS: Omit<SampleItem, 'initialStock'>[] = [
  {
    name: 'Co-careldopa (carbidopa 25 mg, levodopa 100 mg) prolonged-release coated tablets',
    categoryName: HAROLD,
    times: FOUR_TIMES_DAILY,
  },
  {
    name: 'Calcium carbonate 1500 mg with colecalciferol 400 IU chewable tablets, raspberry',
    categoryName: MARGARET,
    kind: 'supplement',
    times: TWICE_DAILY,
  },
  {
    name: 'Dorzolamide 20 mg/ml with timolol 5 mg/ml preservative-free eye drops, both eyes',
    categoryName: JOSEPHINE,
    unit: 'drop',
    doseAmount: 2,
    instruction: 'custom',
    instructionText: 'Wait ten minutes before any other eye drops',
    times: ['08:00', '22:00'],
  },
  { name: 'Apixaban 5 mg', categoryName: HAROLD, times: TWICE_DAILY },
  { name: 'Bisoprolol 2.5 mg', categoryName: HAROLD, doseAmount: 0.5, times: MORNING },
  { name: 'Furosemide 40 mg', categoryName: HAROLD, times: ['08:00', '13:00'] },
  { name: 'Tamsulosin 400 µg', categoryName: HAROLD, unit: 'capsule', times: MORNING },
  { name: 'Simvastatin 40 mg', categoryName: HAROLD, autoDose: true, times: ['22:00'] },
  { name: 'Lactulose', categoryName: HAROLD, unit: 'ml', doseAmount: 2.5, times: TWICE_DAILY },
  {
    name: 'Levothyroxine 75 µg',
    categoryName: MARGARET,
    instruction: 'beforeFood',
    times: MORNING,
  },
  { name: 'Metformin 500 mg', categoryName: MARGARET, instruction: 'withFood', times: WITH_MEALS },
  { name: 'Gliclazide 80 mg', categoryName: MARGARET, times: TWICE_DAILY },
  { name: 'Amlodipine 5 mg', categoryName: MARGARET, times: MORNING },
  {
    name: 'Gabapentin 300 mg',
    categoryName: MARGARET,
    unit: 'capsule',
    times: ['08:00', '13:00', '22:00'],
  },
  {
    name: 'Amoxicillin 500 mg',
    categoryName: MARGARET,
    unit: 'capsule',
    times: WITH_MEALS,
    startDayOffset: 11,
    endDayOffset: 17,
  },
  { name: 'Donepezil 10 mg', categoryName: JOSEPHINE, times: ['22:00'] },
  { name: 'Omeprazole 20 mg', categoryName: JOSEPHINE, unit: 'capsule', times: MORNING },
  { name: 'Paracetamol 500 mg', categoryName: JOSEPHINE, doseAmount: 2, times: FOUR_TIMES_DAILY },
  { name: 'Macrogol', categoryName: JOSEPHINE, unit: 'sachet', times: TWICE_DAILY },
  {
    name: 'Ferrous fumarate 210 mg',
    categoryName: JOSEPHINE,
    kind: 'supplement',
    times: ['13:00'],
    pattern: { type: 'cycle', daysOn: 21, daysOff: 7 },
  },
  {
    name: 'Vitamin B12',
    categoryName: JOSEPHINE,
    kind: 'supplement',
    times: MORNING,
    pattern: { type: 'monthly', dayOfMonth: 1 },
  },
  {
    name: 'Hypromellose eye drops',
    categoryName: JOSEPHINE,
    unit: 'drop',
    times: FOUR_TIMES_DAILY,
  },
];

export const CARER_SAMPLE: Sample = {
  historyDayCount: 14,
  categories: [
    { name: MARGARET, color: 'rose' },
    { name: HAROLD, color: 'blue' },
    { name: JOSEPHINE, color: 'amber' },
  ],
  items: ITEMS.map((item, index) => {
    const stockDayCount = 17 + ((index * 13) % 50);
    return {
      ...item,
      color: PALETTE_COLORS[index % PALETTE_COLORS.length],
      initialStock: stockDayCount * item.times.length * (item.doseAmount ?? 1),
    };
  }),
};
