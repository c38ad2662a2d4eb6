import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { advanceTime, pressTestId, renderApp } from '../../test/renderApp';
import { pairFakeWatch } from './test/fakeWatch';

let services;
let watch;

beforeEach(async () => {
  services = createFakeServices();
  watch = pairFakeWatch(services);
  await renderApp(services);
  await pressTestId('tab.library');
});

it('Acceptance check 10: a watch recording appears as Pending and is analysed on the next app open', async () => {
  const file = watch.recordFile();
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();

  await advanceTime(1000, () => watch.deliverFile(file));
  await pressTestId('library.filter.pending');
  expect(screen.getByTestId('recording.card')).toHaveTextContent(/Pending/);
  expect(screen.getByTestId('recording.card')).toHaveAccessibleName(/Watch/);

  screen.unmount();
  await renderApp(createFakeServices(services.disk));
  await pressTestId('tab.library');
  expect(screen.getByTestId('recording.card')).toHaveTextContent(/Northern Cardinal/);
});

it('analyses a pending watch recording when the user opens it', async () => {
  await advanceTime(1000, () => watch.deliverFile(watch.recordFile()));
  await pressTestId('recording.card');
  expect(screen.getAllByText('Northern Cardinal')[0]).toBeOnTheScreen();
});
