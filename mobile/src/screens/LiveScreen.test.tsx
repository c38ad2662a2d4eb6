import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '../../test/fakeServices';
import { advanceTime, pressButton, pressTestId, renderApp } from '../../test/renderApp';
import { streamAudio } from '../live/test/streamAudio';

async function openLive(services = createFakeServices()) {
  await renderApp(services);
  await pressButton('Listen live');
  return services;
}

async function openLiveWithCardinal(otherSpecies = {}) {
  const services = await openLive();
  await act(() => streamAudio(services, 3, { norcar: 0.9, ...otherSpecies }));
  return services;
}

function getCardinalCard() {
  return screen.getByTestId('live.bird.norcar');
}

describe('listening', () => {
  it('names a bird as it sings', async () => {
    await openLiveWithCardinal();

    expect(getCardinalCard()).toHaveTextContent(/Northern Cardinal.*Singing now/);
  });

  it('saves a bird with a tap', async () => {
    await openLiveWithCardinal();

    await pressButton('Northern Cardinal. Save best moment');

    expect(getCardinalCard()).toHaveTextContent(/Saved/);
  });

  it('keeps listening after a bird is saved', async () => {
    const { audioStream } = await openLiveWithCardinal();

    await pressButton('Northern Cardinal. Save best moment');

    expect(audioStream.isStreaming).toBe(true);
  });

  it('pauses to open a saved bird', async () => {
    const { audioStream } = await openLiveWithCardinal();
    await pressTestId('live.bird.norcar');

    await pressButton('Open recording of Northern Cardinal');

    expect(screen.getByTestId('recordingDetail.screen')).toBeOnTheScreen();
    expect(audioStream.isStreaming).toBe(false);
  });

  it('removes a bird whose saved recording is deleted', async () => {
    await openLiveWithCardinal({ amerob: 0.9 });
    await pressTestId('live.bird.norcar');
    await pressTestId('live.open.norcar');

    await pressTestId('recordingDetail.delete');
    await pressTestId('delete.confirm');

    expect(screen.getByTestId('live.screen')).not.toHaveTextContent(/Northern Cardinal/);
  });

  it('gives a screen reader nothing to speak as a bird starts and stops singing', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    const services = await openLiveWithCardinal();

    await act(() => streamAudio(services, 3));

    expect(announce).not.toHaveBeenCalled();
    expect(getCardinalCard()).toHaveAccessibleName('Northern Cardinal. Save best moment');
  });

  it('explains an interruption above the list', async () => {
    const { audioStream } = await openLiveWithCardinal();

    await advanceTime(0, audioStream.interruptStream);

    expect(screen.getByText('Listening was interrupted')).toBeOnTheScreen();
    expect(getCardinalCard()).toBeOnTheScreen();
  });

  it('stops the stream on Pause', async () => {
    const { audioStream } = await openLive();

    await pressButton('Pause or resume listening');

    expect(audioStream.isStreaming).toBe(false);
  });

  it('resumes after a pause', async () => {
    const { audioStream } = await openLive();
    await pressButton('Pause or resume listening');

    await pressButton('Pause or resume listening');

    expect(audioStream.isStreaming).toBe(true);
  });

  it('offers the settings when the microphone prompt is declined', async () => {
    const services = createFakeServices();
    services.microphonePermission.status = 'undetermined';
    services.microphonePermission.promptAnswer = 'denied';

    await openLive(services);

    expect(screen.getByTestId('live.screen')).toHaveTextContent(/Open settings/);
  });

  it('warns when storage is low', async () => {
    const services = createFakeServices();
    services.disk.availableBytes = 100_000_000;

    await openLive(services);

    expect(screen.getByTestId('live.screen')).toHaveTextContent(/Storage is almost full/);
  });

  it('is unavailable during a recording', async () => {
    await renderApp();

    await pressButton('Start or stop recording');

    expect(screen.getByTestId('record.live')).toBeDisabled();
  });
});

describe('leaving', () => {
  it('frees the record button', async () => {
    const { audioRecorder } = await openLive();

    await pressButton('Back');
    await pressButton('Start or stop recording');

    expect(audioRecorder.isRecording).toBe(true);
  });

  it('does not ask when every bird is saved', async () => {
    await openLiveWithCardinal();
    await pressTestId('live.bird.norcar');

    await pressButton('Back');

    expect(screen.queryByTestId('live.screen')).toBeNull();
  });

  it('asks before a screen above it closes the stack', async () => {
    const { classifier } = await openLiveWithCardinal({ amerob: 0.9 });
    classifier.species = {};
    await pressTestId('live.bird.norcar');
    await pressTestId('live.open.norcar');

    await pressButton('Try again');
    await pressButton('Leave without saving');

    expect(screen.getByTestId('record.screen')).toBeOnTheScreen();
  });

  it('keeps listening when the question is cancelled', async () => {
    const { audioStream } = await openLiveWithCardinal();

    await pressButton('Back');
    await pressButton('Cancel');

    expect(getCardinalCard()).toBeOnTheScreen();
    expect(audioStream.isStreaming).toBe(true);
  });

  it('deletes the clips after "Leave without saving"', async () => {
    const { disk } = await openLiveWithCardinal();

    await pressButton('Back');
    await pressButton('Leave without saving');

    expect(screen.queryByTestId('live.screen')).toBeNull();
    expect(disk.files.size).toBe(0);
  });

  it('adds the birds to the Library after "Save and leave"', async () => {
    await openLiveWithCardinal();

    await pressButton('Back');
    await pressButton('Save and leave');
    await pressTestId('tab.library');

    expect(screen.getByTestId('recording.card')).toHaveTextContent(/Northern Cardinal/);
  });

  it('stays open when "Save and leave" fails', async () => {
    const { fileStorage } = await openLiveWithCardinal();
    jest.spyOn(fileStorage, 'moveFile').mockRejectedValue(new Error('Disk full'));

    await pressButton('Back');
    await pressButton('Save and leave');

    expect(getCardinalCard()).toHaveTextContent(/Not saved/);
  });
});
