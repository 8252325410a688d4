import { createInMemorySqlConnection } from '@dev/fakes/storage';
import { openDatabase } from './database';
import { notes } from './schema';

test('waitUntilIdle resolves only after a series of queries has ended', async () => {
  const database = await openDatabase(await createInMemorySqlConnection(), jest.fn());
  jest.useFakeTimers();
  const onIdle = jest.fn();
  void database.waitUntilIdle().then(onIdle);

  for (let index = 0; index < 10; index += 1) {
    await jest.advanceTimersByTimeAsync(10);
    await database.runQuery((builder) => builder.select().from(notes));
  }
  expect(onIdle).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(50);
  expect(onIdle).toHaveBeenCalled();
});
