import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../App';
import type { Recording } from '../src/types/recording';
import { storeRecording } from './factories';
import { createFakeServices } from './fakeServices';

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-05-20T12:00:00Z') }));

/** Runs `action`, then the timers and promises of the next `durationMs`. */
export async function advanceTime(durationMs: number, action = () => {}) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime(100);
  return services;
}

export function pressElement(element: Parameters<typeof fireEvent.press>[0]) {
  return advanceTime(0, () => fireEvent.press(element));
}

/** Finds the button as a screen reader does. */
export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressTestId(testId: string) {
  return pressElement(screen.getByTestId(testId));
}

export async function recordAudio(durationSec: number) {
  await pressButton('Start or stop recording');
  await advanceTime(durationSec * 1000);
  await pressButton('Start or stop recording');
}

/** Starts the app with one stored recording and opens its Recording Detail screen. */
export async function renderRecordingDetail(
  overrides: Partial<Recording> = {},
  services = createFakeServices(),
) {
  const recording = storeRecording(services.disk, overrides);
  await renderApp(services);
  await pressTestId('tab.library');
  await pressElement(screen.getAllByTestId('recording.card')[0]);
  return { ...services, recording };
}
