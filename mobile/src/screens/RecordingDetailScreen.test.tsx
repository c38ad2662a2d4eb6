import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakeServices';
import { moveDocumentsDirectory } from '../../test/fakeStorage';
import {
  advanceTime,
  pressButton,
  pressTestId,
  recordAudio,
  renderApp,
  renderRecordingDetail,
} from '../../test/renderApp';

function readStoredRecording({ disk, recording }) {
  return JSON.parse(disk.values.get(`recording:${recording.id}`)).recording;
}

function typeNote(text) {
  return advanceTime(0, () => fireEvent.changeText(screen.getByLabelText('Note'), text));
}

it('Acceptance check 7: Delete removes the file, the matches and the queued contribution', async () => {
  const { disk } = await renderRecordingDetail();
  await pressButton(/Send to help training/);
  await pressButton('Send');
  await pressButton(/Delete/);
  await pressButton(/Delete recording/);

  expect(disk.files.size).toBe(0);
  expect([...disk.values].join()).not.toMatch(/norcar|contribution:/);
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});

it('Acceptance check 8: a contribution queued offline is sent on reconnection', async () => {
  const { connectivityMonitor, contributionApi } = await renderRecordingDetail();
  await pressButton(/Send to help training/);
  await pressTestId('consent.archive');
  await pressButton('Send');
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await advanceTime(0, () => connectivityMonitor.setOnline(true));
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(contributionApi.uploads).toMatchObject([{ fields: { archiveConsent: true } }]);
});

it('Acceptance check 11: Share passes the audio file and the caption to the system', async () => {
  const { device, disk, recording } = await renderRecordingDetail();
  await pressButton(/Share/);
  const [{ fileUri, caption }] = device.sharedFiles;
  expect(caption).toBe('Recorded May 14, 2026, possibly Northern Cardinal');
  expect(disk.files.get(fileUri)).toBe(disk.files.get(`file:///documents/${recording.filePath}`));
});

it('shows a stored location', async () => {
  await renderRecordingDetail({ lat: 42.444, lon: -76.501 });
  expect(screen.getByText('42.44° N, 76.50° W')).toBeOnTheScreen();
});

it('shows the new matches after Re-analyse', async () => {
  const { classifier } = await renderRecordingDetail();
  classifier.species = { blujay: 0.8 };
  await pressButton(/Re-analyse/);
  expect(screen.getByTestId(/^match\./)).toHaveTextContent(/Blue Jay/);
});

it('plays a recording after an update has moved the documents directory', async () => {
  const { disk } = await renderApp();
  await recordAudio(5);
  screen.unmount();
  moveDocumentsDirectory(disk, 'file:///new-container');
  const { audioPlayer, outputRouteMonitor } = await renderApp(createFakeServices(disk));
  outputRouteMonitor.setOutputRoute({ kind: 'headset' });

  await pressTestId('tab.library');
  await pressTestId('recording.card');
  await pressButton('Play: Your recording');

  const [expectedUri] = disk.files.keys();
  expect(audioPlayer.getAudibleSounds()).toMatchObject([{ fileUri: expectedUri }]);
});

describe('the note', () => {
  it('is saved as it is typed', async () => {
    const app = await renderRecordingDetail();
    await typeNote('<b>In the maple</b>');
    expect(readStoredRecording(app).note).toBe('<b>In the maple</b>');
  });

  it('is limited to 500 characters', async () => {
    await renderRecordingDetail();
    expect(screen.getByLabelText('Note')).toHaveProp('maxLength', 500);
  });

  it('stays in the field, with an error, when the save fails', async () => {
    const { keyValueStorage } = await renderRecordingDetail();
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await typeNote('In the maple');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('In the maple');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn't save/);
  });
});

describe('the confirmed species', () => {
  it('can be corrected to any catalog species', async () => {
    await renderRecordingDetail();
    await pressButton(/Choose the bird myself/);
    fireEvent.changeText(screen.getByLabelText('Search birds'), 'pyrrhuloxia');
    await pressTestId('guide.species.pyrrhu');
    expect(screen.getByTestId('recordingDetail.species')).toHaveTextContent(/Pyrrhuloxia/);
  });

  it('can be cleared', async () => {
    const app = await renderRecordingDetail({ confirmedSpeciesId: 'norcar' });
    await pressButton('Clear');
    expect(readStoredRecording(app)).not.toHaveProperty('confirmedSpeciesId');
  });
});

describe('the consent sheet', () => {
  async function openConsentSheet(overrides) {
    await renderRecordingDetail(overrides);
    await pressButton(/Send to help training/);
    return screen.getByTestId('consent.sheet');
  }

  it('starts with the archive box unchecked', async () => {
    await openConsentSheet();
    expect(screen.getByTestId('consent.archive')).not.toBeChecked();
  });

  it('lists a stored location', async () => {
    expect(await openConsentSheet({ lat: 42.4, lon: -76.5 })).toHaveTextContent(/42.40° N/);
  });

  it('warns when speech was detected', async () => {
    expect(await openConsentSheet({ hasSpeech: true })).toHaveTextContent(/people talking/);
  });

  it('is not offered for an import', async () => {
    await renderRecordingDetail({ source: 'import' });
    expect(screen.queryByTestId('recordingDetail.contribute')).toBeNull();
  });
});
