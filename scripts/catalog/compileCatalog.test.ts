import { describe, expect, it } from 'vitest';

import committedCatalog from '../../mobile/src/species/catalog.generated.json';
import { compileCatalog } from './compileCatalog';

describe('compileCatalog', () => {
  it('equals the committed catalog, which npm run catalog:build updates', () => {
    expect(compileCatalog()).toEqual(committedCatalog);
  });
});
