import { screen } from '@testing-library/react-native';

import { buildMatch, buildReferenceSample, storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import {
  advanceTime,
  pressButton,
  pressTestId,
  recordAudio,
  renderApp,
  renderRecordingDetail,
} from '../../test/renderApp';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openCompare(match = buildMatch()) {
  await renderRecordingDetail({ durationSec: 30, matches: [match] }, services);
  await pressTestId(`match.${match.speciesId}`);
}

it('Acceptance check 5: Play without a headset makes no sound and shows the message', async () => {
  await openCompare();
  await pressButton('Play: Reference song');
  expect(services.audioPlayer.sounds).toMatchObject([{ volume: 0 }]);
  expect(screen.getByText('Connect headphones (Bird-Safe mode)')).toBeOnTheScreen();
});

it('Acceptance check 6: "This is it" lists the species under the Confirmed filter', async () => {
  await openCompare(buildMatch({ speciesId: 'amerob' }));
  await pressButton(/This is it/);
  await pressButton('Back');
  await pressTestId('library.filter.confirmed');
  expect(screen.getByTestId('recording.card')).toHaveTextContent(/American Robin/);
});

it('leads a screen reader from Record to a confirmation by labelled buttons alone', async () => {
  await renderApp(services);

  await recordAudio(5);
  await pressButton(/^Northern Cardinal/);
  await pressButton(/This is it/);

  expect(screen.getByRole('button', { name: 'Northern Cardinal' })).toHaveAccessibleName(
    /Confirmed/,
  );
});

it('celebrates the first confirmation of a species', async () => {
  await openCompare();
  await pressButton(/This is it/);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Northern Cardinal is number 1/);
});

it('links the headphone message to the setting', async () => {
  await openCompare();
  await pressButton('Play: Reference song');
  await pressButton('Bird-Safe setting');
  expect(screen.getByTestId('settings.birdSafe')).toBeOnTheScreen();
});

it('plays on a Bluetooth device once the user confirms it as headphones', async () => {
  const device = { id: 'AA:BB', name: 'Earbuds' };
  services.outputRouteMonitor.setOutputRoute({ kind: 'bluetooth', device });
  await openCompare();
  await pressButton('Play: Reference song');
  await pressButton('Yes, headphones');
  expect(services.audioPlayer.getAudibleSounds()).toHaveLength(1);
});

it('credits the recordist, licence and source', async () => {
  await openCompare();
  expect(screen.getByText('Test Recordist · CC BY 4.0 · example.org/1')).toBeOnTheScreen();
});

it('calls a sample of unknown kind a sound', async () => {
  services.referenceLibrary.samples = [buildReferenceSample('norcar', 'unknown')];
  await openCompare();
  expect(screen.getByTestId('compare.reference')).toHaveTextContent(/^Reference sound/);
});

it("offers the user's confirmed recordings for a species without a sample", async () => {
  const createdAt = '2025-04-10T12:00:00.000Z';
  storeRecording(services.disk, { confirmedSpeciesId: 'amerob', createdAt });
  await openCompare(buildMatch({ speciesId: 'amerob' }));
  expect(screen.getByText('Confirmed by you, Apr 10, 2025')).toBeOnTheScreen();
});

describe('with a headset', () => {
  beforeEach(() => services.outputRouteMonitor.setOutputRoute({ kind: 'headset' }));

  function getAudibleSound() {
    return services.audioPlayer.getAudibleSounds()[0];
  }

  it('starts the recording at a call at 21 s', async () => {
    await openCompare(buildMatch({ bestStartSec: 21 }));
    await pressButton('Play: Your recording');
    expect(getAudibleSound().startSec).toBe(21);
  });

  it('switches from the song to the call', async () => {
    await openCompare();
    await pressTestId('compare.kind.call');
    await pressButton('Play: Reference call');
    expect(getAudibleSound().fileUri).toMatch('norcar-call');
  });

  it('plays the recording and then the reference with one button', async () => {
    await openCompare();
    await pressButton(/Play both in turn/);
    expect(screen.getByRole('button', { name: 'Stop: Your recording' })).toBeOnTheScreen();
    await advanceTime(0, () => getAudibleSound().emitEvent({ type: 'finished' }));
    expect(screen.getByRole('button', { name: 'Stop: Reference song' })).toBeOnTheScreen();
  });

  it('stops the sound when the user leaves the screen', async () => {
    await openCompare();
    await pressButton('Play: Reference song');
    await pressButton('Back');
    expect(services.audioPlayer.sounds).toMatchObject([{ volume: 1, isReleased: true }]);
  });
});
