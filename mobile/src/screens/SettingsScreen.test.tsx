import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { storeContribution, storeRecording, storeSettings } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import {
  advanceTime,
  pressButton,
  pressTestId,
  recordAudio,
  renderApp,
} from '../../test/renderApp';

/** toBeChecked() does not recognise Android's native switch. */
const SWITCH_VALUE_PROP = Platform.select({ ios: 'value', android: 'on' });

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openSettings() {
  await renderApp(services);
  await pressTestId('tab.settings');
}

function setSwitch(testId, isOn) {
  return advanceTime(0, () => fireEvent(screen.getByTestId(testId), 'valueChange', isOn));
}

it('Acceptance check 9: a denied location reverts the toggle, and analysis still works', async () => {
  services.locationPermission.status = 'denied';
  await openSettings();
  await setSwitch('settings.useLocation', true);
  expect(screen.getByTestId('settings.useLocation')).toHaveProp(SWITCH_VALUE_PROP, false);
  expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();

  await pressTestId('tab.record');
  await recordAudio(5);
  expect(screen.getByTestId('match.norcar')).toBeOnTheScreen();
});

it('turns location on when the permission is granted', async () => {
  await openSettings();
  await setSwitch('settings.useLocation', true);
  expect(JSON.parse(services.disk.values.get('settings')).useLocation).toBe(true);
});

it('updates the reminder on Record when Bird-Safe is turned off', async () => {
  await openSettings();
  await setSwitch('settings.birdSafe', false);
  await pressTestId('tab.record');
  expect(screen.getByText('Bird-Safe is off')).toBeOnTheScreen();
});

it('forgets a confirmed Bluetooth headset', async () => {
  storeSettings(services.disk, { confirmedHeadsets: [{ id: 'AA:BB', name: 'Earbuds' }] });
  await openSettings();
  await pressButton('Forget Earbuds');
  expect(screen.queryByText('Earbuds')).toBeNull();
});

it('limits the display name to 40 characters', async () => {
  await openSettings();
  expect(screen.getByLabelText('Display name (optional)')).toHaveProp('maxLength', 40);
});

it('shows the storage used', async () => {
  storeRecording(services.disk);
  await openSettings();
  expect(screen.getByText('3 KB in 1 recording')).toBeOnTheScreen();
});

it('opens the testing help', async () => {
  await openSettings();
  await pressButton(/Testing with recorded sounds/);
  expect(screen.getByTestId('testingHelp.screen')).toHaveTextContent(/realistic volume.*plausible/);
});

it("credits BirdNET and states its licence's limit", async () => {
  await openSettings();
  await pressButton(/Credits/);
  expect(screen.getByText(/BirdNET V2.4.*non-commercial/)).toBeOnTheScreen();
});

it('explains a location permission that was revoked later', async () => {
  storeSettings(services.disk, { useLocation: true });
  services.locationPermission.status = 'denied';
  await openSettings();
  expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
});

it('lists the install ID of a restored contribution', async () => {
  const { details } = storeContribution(services.disk, storeRecording(services.disk), {
    state: 'sent',
  });
  await openSettings();
  expect(screen.getByText(`${details.installId} (an earlier phone)`)).toBeOnTheScreen();
});
