// A test that expects an error replaces the implementation of the spy, or of the crash reporter.
let consoleProblems = [];

beforeEach(() => {
  consoleProblems = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...parts) => consoleProblems.push(parts));
  }
});

afterEach(() => {
  expect(consoleProblems).toEqual([]);
});
