import { ApiError } from '@/api/apiError';
import { BillingError } from './billing';
import { reportUnexpectedError } from './errorPolicy';

test.each([
  { error: new TypeError('undefined is not a function'), expectedReportCount: 1 },
  { error: new ApiError('timeout'), expectedReportCount: 0 },
  { error: new BillingError('the store is unavailable'), expectedReportCount: 0 },
])('$error.name gives $expectedReportCount reports', ({ error, expectedReportCount }) => {
  const crashReporter = { reportError: jest.fn() };

  reportUnexpectedError({ crashReporter }, error);

  expect(crashReporter.reportError).toHaveBeenCalledTimes(expectedReportCount);
});
