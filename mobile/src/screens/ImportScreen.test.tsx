import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakeServices } from '../../test/fakeServices';
import { advanceTime, pressButton, pressTestId, renderApp } from '../../test/renderApp';
import { buildWavBytes, setPickedFile } from '../importing/test/pickedFiles';

let services;

beforeEach(async () => {
  services = await renderApp({
    ...createFakeServices(),
    DateField: (props) => <View testID="dateField" {...props} />,
  });
});

function delayAnalysis(delayMs) {
  const { analyseAudio } = services.classifier;
  jest.spyOn(services.classifier, 'analyseAudio').mockImplementation(async (audio) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return analyseAudio(audio);
  });
}

async function chooseFile(bytes, name?) {
  setPickedFile(services, bytes, name);
  await pressTestId('tab.library');
  await pressButton('Import a recording');
  await pressButton('Choose a file');
}

describe('ImportScreen', () => {
  it('opens from Settings', async () => {
    await pressTestId('tab.settings');
    await pressButton(/Import a recording/);

    expect(screen.getByTestId('import.screen')).toBeOnTheScreen();
  });

  it('opens Results for an imported file', async () => {
    await chooseFile(buildWavBytes(4));

    await pressButton('Identify');

    expect(screen.getByTestId('match.norcar')).toBeOnTheScreen();
  });

  it('suggests the date in the file name', async () => {
    await chooseFile(buildWavBytes(4), '20250514_063012.wav');

    expect(screen.getByTestId('dateField')).toHaveProp('value', new Date('2025-05-14T06:30:00Z'));
  });

  it('lists the import under the date that the user set', async () => {
    await chooseFile(buildWavBytes(4));
    const date = new Date('2025-04-02T12:00:00Z');

    await advanceTime(0, () => fireEvent(screen.getByTestId('dateField'), 'change', date));
    await pressButton('Identify');
    await pressButton('Back');

    expect(screen.getByTestId('recording.card')).toHaveTextContent(/Apr 2, 2025/);
  });

  it('opens its Results when a capture has ended during the scan', async () => {
    await pressButton('Start or stop recording');
    await chooseFile(buildWavBytes(33));
    delayAnalysis(11_000);
    await pressButton('Identify');
    await advanceTime(31_000);
    await advanceTime(3000);

    expect(screen.getByTestId('results.screen')).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    await chooseFile(buildWavBytes(2));

    expect(screen.getByText('That recording is too short')).toBeOnTheScreen();
  });

  describe('during the scan of a long file', () => {
    beforeEach(async () => {
      await chooseFile(buildWavBytes(33));
      delayAnalysis(1000);
      await pressButton('Identify');
      await advanceTime(1000);
    });

    it('shows the progress', () => {
      expect(screen.getByText('50%')).toBeOnTheScreen();
    });

    it('returns to the form on Cancel', async () => {
      await pressButton('Cancel');
      await advanceTime(1000);

      expect(screen.getByTestId('import.identify')).toBeOnTheScreen();
    });
  });
});
