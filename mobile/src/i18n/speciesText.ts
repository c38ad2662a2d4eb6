import type { HabitatGroup } from '../types/species';

export const speciesText = {
  title: 'Species',
  compareTitle: 'Compare',
  pickerTitle: 'Which bird was it?',
  listenFor: 'Listen for',
  playBoth: 'Play both in turn',
  stopBoth: 'Stop',
  confirm: 'This is it',
  formatAbout: (speciesName: string): string => `About ${speciesName}`,
  formatConfirmed: (speciesName: string): string => `Confirmed as ${speciesName}`,
  formatNewBird: (speciesName: string, birdCount: number): string =>
    `New bird! ${speciesName} is number ${birdCount} on your life list.`,
  formatFormerNames: (names: string[]): string => `Also known as ${names.join(', ')}`,
  habitats: {
    backyard: 'Backyard',
    woodland: 'Woodland',
    wetland: 'Wetland',
    open: 'Open country',
    coastal: 'Coastal',
  } satisfies Record<HabitatGroup, string>,
  months: 'Months in the US',
  localMonths: 'Months near you',
  neverPresent: 'Not normally found here',
  allYear: 'All year',
  samples: 'Reference sounds',
  noSample: {
    title: 'No reference sound yet',
    message: 'Go by the description, and by any recordings of this bird that you confirm.',
  },
  ownRecordings: 'Your recordings',
  noOwnRecordings: "You haven't recorded this bird yet.",
  showMore: 'Show more',
  formatOwnReference: (date: string): string => `Confirmed by you, ${date}`,
};
