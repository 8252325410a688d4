import { cacheTranslation } from './translationCache';

test('a full cache evicts its oldest entry', () => {
  const cache = new Map();

  for (let index = 0; index <= 1000; index += 1) {
    cacheTranslation(cache, `line ${index}`, { type: 'unchanged' });
  }

  expect(cache.size).toBe(1000);
  expect(cache.has('line 0')).toBe(false);
});
