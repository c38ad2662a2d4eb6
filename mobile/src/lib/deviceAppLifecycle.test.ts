import { resetAppState, setAppState } from '../../test/mocks/appState';
import { createDeviceAppLifecycle } from './deviceAppLifecycle';

const lifecycle = createDeviceAppLifecycle();

beforeEach(resetAppState);

it('counts the inactive state as foreground', () => {
  setAppState('inactive');

  expect(lifecycle.getVisibility()).toBe('foreground');
});

it('reports only changes of visibility', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

it('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener)();

  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
