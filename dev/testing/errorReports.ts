import type { AppServices } from '@/services/appServices';

/** Returns a spy on the crash reporter. Without it, a reported error fails the test. */
export function spyOnErrorReports(services: AppServices) {
  return jest.spyOn(services.crashReporter, 'reportError').mockImplementation(() => undefined);
}
