import type { LibraryFilter } from '../recordings/libraryFilters';

export const libraryText = {
  tab: 'Library',
  segments: { recordings: 'Recordings', birds: 'Birds' },
  filters: { all: 'All', pending: 'Pending', confirmed: 'Confirmed' } satisfies Record<
    LibraryFilter,
    string
  >,
  emptyStates: {
    all: { title: 'No recordings yet', message: 'Every bird you record is kept here.' },
    pending: { title: 'Nothing pending', message: 'Every recording has been analysed.' },
    confirmed: {
      title: 'Nothing confirmed yet',
      message: 'Open a recording, compare a match and tap “This is it”.',
    },
  } satisfies Record<LibraryFilter, { title: string; message: string }>,
  goToRecord: 'Record a bird',
  loadFailed: "We couldn't open your Library",
  loadFailedMessage: 'Nothing has been deleted.',
};
