import { AppState } from 'react-native';

import { createLifecycle } from './lifecycle';

it.each([
  ['active', 1],
  ['inactive', 0],
  ['background', 0],
] as const)('on a change to %s, calls the foreground listener %i times', (state, callCount) => {
  const listener = jest.fn();
  createLifecycle().onForeground(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
  expect(listener).toHaveBeenCalledTimes(callCount);
});
