import { createAppStore } from '../../src/store/appStore';
import type { AppState } from '../../src/store/appState';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { buildSampleDatabase } from './buildSampleDatabase';
import { SAMPLES, type SampleName } from './samples';

async function loadSample(name: SampleName): Promise<AppState> {
  const databaseBytes = await buildSampleDatabase(SAMPLES[name], await createTestPlatform());
  const store = createAppStore(await createTestPlatform({ databaseBytes }));
  await store.actions.syncInBackground();
  return store.state.getState();
}

test('the family sample has one item that is low on stock', async () => {
  const { items } = await loadSample('family');

  expect(items.filter(({ isLow }) => isLow).map(({ name }) => name)).toEqual(['Ramipril 5 mg']);
});

test('the carer sample has names of the maximum length', async () => {
  const { items } = await loadSample('carer');

  expect(items.filter(({ name }) => name.length === 80)).toHaveLength(3);
});
