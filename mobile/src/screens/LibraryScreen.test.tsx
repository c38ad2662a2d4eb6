import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatch, storeRecording, storeSettings } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { pressButton, pressElement, pressTestId, renderApp } from '../../test/renderApp';
import { getSpecies } from '../species/catalog';

let services;

beforeEach(() => {
  services = createFakeServices();
});

async function openLibrary() {
  await renderApp(services);
  await pressTestId('tab.library');
}

describe('Recordings', () => {
  function pressSwipeAction() {
    return pressElement(screen.getByTestId('library.delete', { includeHiddenElements: true }));
  }

  it('leads from the empty state to Record', async () => {
    await openLibrary();
    await pressButton('Record a bird');
    expect(screen.getByTestId('record.button')).toBeOnTheScreen();
  });

  it('lists a failed recording under Pending', async () => {
    storeRecording(services.disk);
    storeRecording(services.disk, { status: 'failed', matches: [] });
    await openLibrary();
    await pressTestId('library.filter.pending');
    expect(screen.getByTestId('recording.card')).toHaveTextContent(/Failed/);
  });

  it('does not use a weak guess as a title', async () => {
    storeRecording(services.disk, { matches: [buildMatch({ score: 0.1 })] });
    await openLibrary();
    expect(screen.getByTestId('recording.card')).toHaveTextContent(/No confident match/);
  });

  it('deletes a recording through the swipe action', async () => {
    storeRecording(services.disk);
    await openLibrary();
    await pressSwipeAction();
    await pressButton(/Delete recording/);
    expect(screen.getByText('No recordings yet')).toBeOnTheScreen();
  });

  it('keeps the recording when the confirmation is cancelled', async () => {
    storeRecording(services.disk);
    await openLibrary();
    await pressSwipeAction();
    await pressButton('Cancel');
    expect(screen.getByTestId('recording.card')).toBeOnTheScreen();
  });

  it('offers deletion to a screen reader without a swipe', async () => {
    storeRecording(services.disk);
    await openLibrary();
    fireEvent(screen.getByTestId('recording.card'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(screen.getByText('Delete this recording?')).toBeOnTheScreen();
  });

  describe('after a failed read', () => {
    beforeEach(async () => {
      storeRecording(services.disk);
      jest
        .spyOn(services.keyValueStorage, 'multiGet')
        .mockRejectedValueOnce(new Error('I/O error'));
      await openLibrary();
    });

    it('shows an error instead of the empty state', () => {
      expect(screen.getByText("We couldn't open your Library")).toBeOnTheScreen();
    });

    it('loads the recordings on "Try again"', async () => {
      await pressButton('Try again');

      expect(screen.getByTestId('recording.card')).toBeOnTheScreen();
    });
  });
});

describe('Birds', () => {
  async function searchBirds(query) {
    await openLibrary();
    await pressTestId('library.segment.birds');
    fireEvent.changeText(screen.getByLabelText('Search birds'), query);
  }

  function getSpeciesIds() {
    const cards = screen.queryAllByTestId(/^guide\.species\./);
    return cards.map(({ props }) => props.testID.split('.')[2]);
  }

  it('filters as the user types', async () => {
    await searchBirds('coopers');
    expect(getSpeciesIds()).toEqual(['coohaw']);
  });

  it('filters by habitat', async () => {
    await searchBirds('');
    await pressElement(screen.getByRole('checkbox', { name: 'Wetland' }));
    const habitats = getSpeciesIds().map((id) => getSpecies(id).habitatGroup);
    expect(new Set(habitats)).toEqual(new Set(['wetland']));
  });

  it('filters by the birds likely at the current position', async () => {
    storeSettings(services.disk, { useLocation: true });
    services.locationProvider.position = { lat: 33.7, lon: -84.4 };
    await searchBirds('jay');
    await pressTestId('guide.filter.likely');
    expect(getSpeciesIds()).toEqual(['blujay']);
  });

  it('lists confirmed species under "My birds" with the date first heard', async () => {
    storeRecording(services.disk, { confirmedSpeciesId: 'blujay' });
    await searchBirds('');
    await pressTestId('guide.filter.lifeList');
    expect(screen.getByTestId(/^guide\.species\./)).toHaveTextContent(
      /Blue Jay.*First heard May 14, 2026/,
    );
  });

  it("opens Species Detail with every sample and the user's recordings", async () => {
    storeRecording(services.disk);
    await searchBirds('northern cardinal');
    await pressTestId('guide.species.norcar');
    expect(screen.getByTestId('speciesDetail.screen')).toHaveTextContent(
      /Backyard.*All year.*Reference song.*Reference call.*May 14, 2026/,
    );
  });
});
