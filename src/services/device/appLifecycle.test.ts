import { AppState, type AppStateStatus } from 'react-native';
import { appLifecycle } from './appLifecycle';

function emitStates(states: AppStateStatus[]) {
  for (const state of states) jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

it('reports each move to the background and the foreground once', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  emitStates(['inactive', 'background', 'inactive', 'active']);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing for a system dialog', () => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  emitStates(['inactive', 'active']);

  expect(listener).not.toHaveBeenCalled();
});
