import type { GuideFilter } from '../guide/guideFilters';
import { formatCount } from './format';

export const guideText = {
  lifeList: 'Your life list',
  formatProgress: (count: number, total: number): string =>
    `${count} of ${formatCount(total, 'bird')} confirmed`,
  search: 'Search birds',
  filters: { all: 'All', likely: 'Likely here', lifeList: 'My birds' } satisfies Record<
    GuideFilter,
    string
  >,
  inSeason: 'In season',
  likelyLocally: {
    title: 'Likely here this month',
    message: 'Birds usually reported near you at this time of year.',
  },
  likelyNationally: {
    title: 'In the US this month',
    message: 'Turn on location in Settings to see only the birds near you.',
  },
  formatFirstHeard: (date: string): string => `First heard ${date}`,
  noResults: {
    title: 'No birds found',
    message: 'Check the spelling, or look through every bird.',
  },
  emptyLifeList: {
    title: 'Your life list starts here',
    message: 'Record a bird, compare it and tap “This is it”.',
  },
  showAll: 'Show all birds',
};
