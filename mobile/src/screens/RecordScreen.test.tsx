import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, useColorScheme } from 'react-native';

import { App } from '../../App';
import { createFakeServices } from '../../test/fakeServices';
import {
  advanceTime,
  pressButton,
  pressTestId,
  recordAudio,
  renderApp,
} from '../../test/renderApp';
import * as captureOutcomes from '../hooks/useCaptureOutcomes';

it('Acceptance check 1: a 10 s offline recording gives ranked matches and a Library row', async () => {
  await renderApp();
  await recordAudio(10);
  const matchIds = screen.getAllByTestId(/^match\./).map(({ props }) => props.testID);
  expect(matchIds).toEqual(['match.norcar', 'match.amerob']);

  await pressButton('Back');
  await pressTestId('tab.library');
  expect(screen.getByTestId('recording.card')).toHaveTextContent(/Northern Cardinal.*0:10/);
});

it('Acceptance check 2: a 2 s recording is discarded with a toast', async () => {
  await renderApp();
  await recordAudio(2);
  expect(screen.getByTestId('toast')).toHaveTextContent('Recording too short');

  await pressTestId('tab.library');
  expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
});

it('Acceptance check 3: capture stops at 30 s and Results opens', async () => {
  await renderApp();
  await pressButton('Start or stop recording');
  await advanceTime(31_000);
  expect(within(screen.getByTestId('results.screen')).getByText('0:30')).toBeOnTheScreen();
});

it('Acceptance check 4: silence gives "No confident match" with tips', async () => {
  const { classifier } = await renderApp();
  classifier.species = { norcar: 0 };
  await recordAudio(10);
  expect(screen.getByText('No confident match')).toBeOnTheScreen();
  expect(screen.getByText(/Move closer/)).toBeOnTheScreen();
});

describe('after the user leaves the tab during capture', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start or stop recording');
    await pressTestId('tab.settings');
  });

  it('marks the Record tab as on', () => {
    expect(screen.getByTestId('tab.record')).toHaveTextContent(/On/);
  });

  it('saves at the limit without opening Results', async () => {
    await advanceTime(31_000);
    expect(screen.getByTestId('toast')).toHaveTextContent('Recording saved to your Library');
    expect(screen.queryByTestId('results.screen')).toBeNull();
  });
});

it('shows the elapsed time', async () => {
  await renderApp();
  await pressButton('Start or stop recording');
  await advanceTime(7000);
  expect(screen.getByTestId('record.timer')).toHaveTextContent('0:07');
});

it('does not render again for level and timer updates', async () => {
  await renderApp();
  await pressButton('Start or stop recording');
  const screenHook = jest.spyOn(captureOutcomes, 'useCaptureOutcomes');
  await advanceTime(5000);
  expect(screenHook).not.toHaveBeenCalled();
});

it('announces nothing to a screen reader during capture', async () => {
  await renderApp();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressButton('Start or stop recording');
  await advanceTime(10_000);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(screen.getByTestId('record.button')).toHaveAccessibleName('Start or stop recording');
});

describe('a change of appearance during capture', () => {
  const portrait = Dimensions.get('window');

  function rotateWindow() {
    Dimensions.set({ window: { ...portrait, width: portrait.height, height: portrait.width } });
  }

  function switchToDarkTheme(services) {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    screen.rerender(<App services={services} />);
  }

  afterEach(async () => {
    jest.mocked(useColorScheme).mockReturnValue('light');
    await advanceTime(0, () => Dimensions.set({ window: portrait }));
  });

  it.each([
    ['rotation', rotateWindow],
    ['a theme change', switchToDarkTheme],
  ])('keeps recording through %s', async (_name, changeAppearance) => {
    const services = await renderApp();
    await pressButton('Start or stop recording');
    await advanceTime(2000);

    await advanceTime(5000, () => changeAppearance(services));

    expect(screen.getByTestId('record.timer')).toHaveTextContent('0:07');
  });
});

it('shows an error when the save fails', async () => {
  const { fileStorage } = await renderApp();
  jest.spyOn(fileStorage, 'moveFile').mockRejectedValue(new Error('Disk full'));
  await recordAudio(5);
  expect(screen.getByTestId('toast')).toHaveTextContent(/couldn't save that recording/);
});

it('warns before recording when less than 200 MB is free', async () => {
  const services = createFakeServices();
  services.disk.availableBytes = 199_000_000;
  await renderApp(services);
  expect(screen.getByText('Storage is almost full')).toBeOnTheScreen();
});

describe('when the microphone is denied at first use', () => {
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    Object.assign(services.microphonePermission, {
      status: 'undetermined',
      promptAnswer: 'denied',
    });
    await renderApp(services);
    await pressButton('Start or stop recording');
  });

  it('removes the record button', () => {
    expect(screen.queryByTestId('record.button')).toBeNull();
  });

  it('offers the system settings', async () => {
    await pressButton('Open settings');
    expect(services.device.hasOpenedSystemSettings).toBe(true);
  });

  it('restores the record button when the user returns with permission', async () => {
    services.microphonePermission.status = 'granted';
    await advanceTime(0, () => services.appLifecycle.setVisibility('foreground'));
    expect(screen.getByTestId('record.button')).toBeOnTheScreen();
  });
});
