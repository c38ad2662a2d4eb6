import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { pressButton, renderApp } from '../../test/renderApp';

it('starts the app on "Try again" after a failed read', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp(services);
  await pressButton('Try again');
  expect(screen.getByTestId('record.button')).toBeOnTheScreen();
});

it('refuses storage from a later release without changing it', async () => {
  const services = createFakeServices();
  services.disk.values.set('formatVersion', '2');
  await renderApp(services);
  expect(screen.getByText(/newer version of Yardsong/)).toBeOnTheScreen();
  expect([...services.disk.values]).toEqual([['formatVersion', '2']]);
});
