import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, recordAudio, renderApp } from '../../test/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp();
});

it('shows the names and the confidence of a match', async () => {
  await recordAudio(5);
  expect(screen.getByTestId('match.norcar')).toHaveTextContent(
    /Northern Cardinal.*Cardinalis cardinalis.*Very likely/,
  );
});

it('opens Species Detail from a match', async () => {
  await recordAudio(5);
  await pressButton('About American Robin');
  expect(screen.getByTestId('speciesDetail.screen')).toHaveTextContent(/Turdus migratorius/);
});

it('labels a species heard at another time as another bird', async () => {
  services.classifier.species = {
    norcar: (startSec) => (startSec < 4 ? 0.9 : 0),
    blujay: (startSec) => (startSec >= 12 ? 0.8 : 0),
  };
  await recordAudio(20);
  expect(screen.getByText('Another bird, at 0:12')).toBeOnTheScreen();
});

it('labels a weaker guess for the same sound as a rival', async () => {
  services.classifier.species = { norcar: 0.7, pyrrhu: 0.1 };
  await recordAudio(5);
  expect(screen.getByText('Same sound as Northern Cardinal')).toBeOnTheScreen();
});

it('names the non-bird sound when nothing matches', async () => {
  Object.assign(services.classifier, { species: { norcar: 0 }, otherSounds: { frog: 0.9 } });
  await recordAudio(5);
  expect(screen.getByText(/more like a frog/)).toBeOnTheScreen();
});

it('keeps guesses under 0.2 collapsed until asked', async () => {
  services.classifier.species = { norcar: 0.1 };
  await recordAudio(5);
  expect(screen.queryByTestId('match.norcar')).toBeNull();
  await pressButton(/Show our weak guesses/);
  expect(screen.getByTestId('match.norcar')).toBeOnTheScreen();
});

it('starts a new recording on "Try again" after no confident match', async () => {
  services.classifier.species = { norcar: 0 };
  await recordAudio(5);

  await pressButton(/Try again/);

  expect(screen.getByText('Listening…')).toBeOnTheScreen();
});

it('reports a corrupt file as failed', async () => {
  services.audioRecorder.buildFileBytes = () => Uint8Array.of(1, 2, 3);

  await recordAudio(5);

  expect(screen.getByText("We couldn't analyse this recording")).toBeOnTheScreen();
});

it('keeps a corrupt file', async () => {
  services.audioRecorder.buildFileBytes = () => Uint8Array.of(1, 2, 3);

  await recordAudio(5);

  expect(services.disk.files.size).toBe(1);
});

it('does not offer location ranking again after "Not now"', async () => {
  await recordAudio(5);
  await pressButton('Not now');
  await pressButton('Back');
  await advanceTime(1000);
  await recordAudio(5);
  expect(screen.getByTestId('results.screen')).not.toHaveTextContent(/Use my location/);
});

it('does not offer location ranking again after the system prompt is declined', async () => {
  services.locationPermission.promptAnswer = 'denied';
  await recordAudio(5);
  await pressButton('Use my location');

  await pressButton('Back');
  await advanceTime(1000);
  await recordAudio(5);

  expect(screen.getByTestId('results.screen')).not.toHaveTextContent(/Use my location/);
});

it('ranks again by location when the offer is accepted', async () => {
  services.classifier.species = { cacwre: 0.9 };
  services.locationProvider.position = { lat: 42.4, lon: -76.5 };
  await recordAudio(5);
  await pressButton('Use my location');
  expect(screen.getByTestId('match.cacwre')).toHaveTextContent(/Unusual here this month/);
});
