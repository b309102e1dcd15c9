import { renderApp } from './renderApp';

test('a cold start on the same platform finds the stored data', async () => {
  const { platform, close } = await renderApp({
    arrange: ({ actions }) => actions.saveCategory({ id: null, name: 'Mum', color: 'violet' }),
  });
  close();

  const { store } = await renderApp({ platform });

  expect(store.state.getState().categories).toMatchObject([{ name: 'Mum' }]);
});
