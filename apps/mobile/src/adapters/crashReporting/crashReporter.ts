import AsyncStorage from '@react-native-async-storage/async-storage';
import { makeFetchTransport } from '@sentry/browser';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { AppState } from 'react-native';

import type { CrashReporter } from '@/services/crashReporter';
import { appLifecycle } from '../appLifecycle';
import { startFreezeMonitor } from './freezeMonitor';
import { parseStackFrames, scrubEvent } from './scrubEvent';
import { createUnsentReports } from './unsentReports';

/** Present while the app is in the foreground. If it is there at launch, the last run crashed. */
const FOREGROUND_MARKER_KEY = 'crashReporting.isForeground';

function updateForegroundMarker(): Promise<void> {
  // On iOS an app is `inactive` in the app switcher, where the user may quit it.
  return AppState.currentState === 'active'
    ? AsyncStorage.setItem(FOREGROUND_MARKER_KEY, 'true')
    : AsyncStorage.removeItem(FOREGROUND_MARKER_KEY);
}

function reportWithoutStack(type: 'NativeCrash' | 'JavaScriptFreeze'): void {
  Sentry.captureEvent({ level: 'error', exception: { values: [{ type }] } });
}

/** Without a `dsn`, nothing is reported. */
export function createCrashReporter(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): CrashReporter {
  const unsentReports = createUnsentReports(AsyncStorage);
  let reporting: { installId: string; stopMonitors: (() => void)[] } | null = null;

  async function prepareReport(event: Sentry.ErrorEvent): Promise<Sentry.ErrorEvent | null> {
    if (!reporting) return null;
    const report = scrubEvent(event, reporting.installId);
    // This must not reject: Sentry would send that error without passing it through here.
    await Promise.allSettled([
      unsentReports.addReport(report),
      event.level === 'fatal' && AsyncStorage.removeItem(FOREGROUND_MARKER_KEY),
    ]);
    return report;
  }

  function initializeSentry(): void {
    Sentry.init({
      dsn,
      release: Constants.expoConfig?.version,
      // Native events bypass `beforeSend`, so they cannot be scrubbed.
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
      defaultIntegrations: [
        Sentry.reactNativeErrorHandlersIntegration(),
        Sentry.createReactNativeRewriteFrames(),
        Sentry.dedupeIntegration(),
      ],
      stackParser: parseStackFrames,
      beforeSend: prepareReport,
      transport(options) {
        const transport = makeFetchTransport(options, fetch);
        return {
          ...transport,
          async send(envelope) {
            const response = await transport.send(envelope);
            await unsentReports.removeReport(envelope[0].event_id);
            return response;
          },
        };
      },
    });
  }

  return {
    async startReporting(installId) {
      if (!dsn || reporting) return;
      const subscription = AppState.addEventListener('change', () => void updateForegroundMarker());
      const stopMonitors = [
        startFreezeMonitor(appLifecycle, () => reportWithoutStack('JavaScriptFreeze')),
        () => subscription.remove(),
      ];
      reporting = { installId, stopMonitors };
      initializeSentry();

      for (const report of await unsentReports.listReports()) Sentry.getClient()?.sendEvent(report);
      if (await AsyncStorage.getItem(FOREGROUND_MARKER_KEY)) reportWithoutStack('NativeCrash');
      await updateForegroundMarker();
    },

    async stopReporting() {
      reporting?.stopMonitors.forEach((stopMonitor) => stopMonitor());
      reporting = null;
      await unsentReports.removeAllReports();
      await AsyncStorage.removeItem(FOREGROUND_MARKER_KEY);
    },

    reportError(error) {
      if (reporting) Sentry.captureException(error);
    },
  };
}
