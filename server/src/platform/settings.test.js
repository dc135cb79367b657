import { expect, it } from 'vitest';
import { readSettings } from './settings.js';

it('names every setting that is missing or wrong, and quotes no value', () => {
  const read = () =>
    readSettings({ SECRETS: 'hunter2', PORT: 'eighty', DATABASE_URL: 'sqlite://data' });
  for (const problem of [
    'SECRETS must be',
    'PORT must be',
    'DATABASE_URL must be',
    'PUBLIC_URL is missing',
    'TURN_SECRET is missing',
  ]) {
    expect(read).toThrow(problem);
  }
  expect(read).not.toThrow('hunter2');
});
