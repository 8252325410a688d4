import { openSqlConnection } from './sqlConnection';

const mockExecute = jest.fn();
const mockFinalize = jest.fn();
const mockPrepare = jest.fn(async (sql) => ({
  executeForRawResultAsync: mockExecute,
  finalizeAsync: async () => mockFinalize(sql),
}));

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: mockPrepare }),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockExecute.mockImplementation(async (parameters) => ({ getAllAsync: async () => [parameters] }));
});

test('a repeated statement is prepared once, and runs with its new parameters', async () => {
  const { executeStatement } = await openSqlConnection();
  await executeStatement('SELECT ?', [1]);

  expect(await executeStatement('SELECT ?', [2])).toEqual([[2]]);
  expect(mockPrepare).toHaveBeenCalledTimes(1);
});

test('a statement that fails is finalized, and prepared again for its next execution', async () => {
  const { executeStatement } = await openSqlConnection();
  mockExecute.mockRejectedValueOnce(new Error('disk full'));

  await expect(executeStatement('COMMIT', [])).rejects.toThrow('disk full');
  await executeStatement('COMMIT', []);

  expect(mockFinalize.mock.calls).toEqual([['COMMIT']]);
  expect(mockPrepare).toHaveBeenCalledTimes(2);
});

test('the 51st statement finalizes the least recently used one', async () => {
  const { executeStatement } = await openSqlConnection();
  for (let index = 0; index < 50; index += 1) await executeStatement(`SELECT ${index}`, []);
  await executeStatement('SELECT 0', []);

  await executeStatement('SELECT 50', []);

  expect(mockFinalize.mock.calls).toEqual([['SELECT 1']]);
});
