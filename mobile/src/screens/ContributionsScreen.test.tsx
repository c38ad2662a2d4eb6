import { screen } from '@testing-library/react-native';

import { buildRecording, storeContribution, storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { pressButton, pressTestId, renderApp } from '../../test/renderApp';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openContributions() {
  await renderApp(services);
  await pressTestId('tab.settings');
  await pressTestId('settings.contributions');
}

it('shows an empty state', async () => {
  await openContributions();
  expect(screen.getByText('No contributions yet')).toBeOnTheScreen();
});

it('sends a failed contribution on Retry', async () => {
  storeContribution(services.disk, storeRecording(services.disk), { state: 'failed', attempts: 5 });
  services.connectivityMonitor.setOnline(true);
  await openContributions();
  await pressButton(/Retry/);
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it('lists a sent contribution whose recording was deleted', async () => {
  storeContribution(services.disk, buildRecording(), { state: 'sent' });
  await openContributions();
  expect(screen.getByText('Sent (local copy deleted)')).toBeOnTheScreen();
});

it('lets the user change the archive consent while queued', async () => {
  storeContribution(services.disk, storeRecording(services.disk));
  await openContributions();
  await pressTestId('consent.archive');
  expect(screen.getByTestId('consent.archive')).toBeChecked();
});

it('offers no consent control once sent', async () => {
  storeContribution(services.disk, storeRecording(services.disk), { state: 'sent' });
  await openContributions();
  expect(screen.queryByTestId('consent.archive')).toBeNull();
});
