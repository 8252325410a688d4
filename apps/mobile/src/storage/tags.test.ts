import { tagCaptures } from '@/workflows/capture/tagCaptures';
import { startCard } from '@dev/testing/card';
import { storeExpenses } from '@dev/testing/expenses';
import { listRecentTags } from './tags';

test('each tag of a capture or an expense is listed once, the newest first', async () => {
  const context = await startCard('businessCard');
  await tagCaptures(context.runtime, [context.captureId], 'Winter fair');
  await storeExpenses(context, [
    { tag: 'Winter fair', createdAt: new Date('2026-10-01') },
    { tag: 'Studio', createdAt: new Date('2026-12-01') },
    { tag: 'Como trip', createdAt: new Date('2026-11-01') },
    { tag: null },
  ]);

  expect(await listRecentTags(context.runtime.database)).toEqual([
    'Winter fair',
    'Studio',
    'Como trip',
  ]);
});
