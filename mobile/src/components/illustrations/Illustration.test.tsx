import { render, screen } from '@testing-library/react-native';

import { Illustration, type IllustrationName } from './Illustration';

const ILLUSTRATION_NAMES: IllustrationName[] = [
  'singing',
  'analysing',
  'noMatch',
  'emptyLibrary',
  'microphoneDenied',
  'error',
  'headphones',
  'contribution',
  'celebration',
  'search',
];

describe('Illustration', () => {
  it.each(ILLUSTRATION_NAMES)('renders %s hidden from screen readers', (name) => {
    render(<Illustration name={name} width={240} />);

    const testId = `illustration.${name}`;
    expect(screen.getByTestId(testId, { includeHiddenElements: true })).toBeTruthy();
    expect(screen.queryByTestId(testId)).toBeNull();
  });
});
