import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const DATABASE_URL = 'postgresql://localhost/yardsong';

describe('parseConfig', () => {
  it('listens on loopback by default', () => {
    expect(parseConfig({ DATABASE_URL })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  });

  it('requires DATABASE_URL', () => {
    expect(() => parseConfig({})).toThrow('DATABASE_URL must be set to a PostgreSQL address');
  });

  it.each(['http', '70000'])('names PORT when it is %s', (PORT) => {
    expect(() => parseConfig({ DATABASE_URL, PORT })).toThrow('PORT must be an integer from 0');
  });
});
