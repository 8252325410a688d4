import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '@/api/apiClient';
import { type Batch, batchSchema, EMPTY_BATCH } from '@/domain/batch';
import { type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '@/domain/entitlement';
import { type FormDrafts, formDraftsSchema } from '@/domain/formDraft';
import { createEmptyQuota, type Quota, quotaSchema } from '@/domain/quota';
import { createDefaultSettings, type Settings, settingsSchema } from '@/domain/settings';
import type { AppServices } from '@/services/appServices';
import { reportUnexpectedError } from '@/services/errorPolicy';
import { type Database, openDatabase } from '@/storage/database';
import { openPersistedStore, type PersistedStore } from '@/storage/persistedStore';

type ActiveUpload = { captureId: string; controller: AbortController; isSent: boolean };

export type WorkflowContext = {
  services: AppServices;
  /** `reportUnexpectedError`, bound to `services`. */
  reportError: (error: unknown) => void;
  api: ApiClient;
  database: Database;
  settings: PersistedStore<Settings>;
  formDrafts: PersistedStore<FormDrafts>;
  batch: PersistedStore<Batch>;
  quota: PersistedStore<Quota>;
  entitlement: PersistedStore<Entitlement>;
  activeUpload: StoreApi<ActiveUpload | null>;
  /** Entries are "<captureId>:<actionType>". */
  runningActionKeys: Set<string>;
  locks: {
    /** Held from storing or moving a file until a row refers to it, and by the orphan sweep. */
    files: Mutex;
    /** Held from collecting the shared photos until they are stored. */
    shares: Mutex;
    /** Held during the on-device check of a capture or a live frame. */
    check: Mutex;
    /** Held from the quota check until the capture is counted. */
    upload: Mutex;
    /** Held during an entitlement check, so that a slow, older reply cannot undo a purchase. */
    entitlement: Mutex;
    /** Held while a photo joins the batch, and while the batch is tagged or closed. */
    batch: Mutex;
    /** Held while the batch's actions run. */
    batchRun: Mutex;
  };
};

export async function openWorkflowContext(services: AppServices): Promise<WorkflowContext> {
  const { keyValueStore, crashReporter } = services;
  const reportError = (error: unknown): void => reportUnexpectedError(services, error);
  const settings = await openPersistedStore(keyValueStore, {
    key: 'settings',
    schema: settingsSchema,
    defaults: createDefaultSettings(services.createUuid(), services.locale),
  });

  function applyCrashReportSetting({ crashReports, installId }: Settings): void {
    void (crashReports ? crashReporter.startReporting(installId) : crashReporter.stopReporting());
  }
  // Before the database opens, so that a failure to open it is reported.
  applyCrashReportSetting(settings.getState());
  settings.subscribe(applyCrashReportSetting);

  // Before the other stores, which must stay untouched if a later release wrote the data.
  const database = await openDatabase(await services.openSqlConnection(), reportError);
  const [quota, entitlement, formDrafts, batch] = await Promise.all([
    openPersistedStore(keyValueStore, {
      key: 'quota',
      schema: quotaSchema,
      defaults: createEmptyQuota(services.clock.getNow()),
    }),
    openPersistedStore(keyValueStore, {
      key: 'entitlement',
      schema: entitlementSchema,
      defaults: NO_ENTITLEMENT,
    }),
    openPersistedStore(keyValueStore, {
      key: 'formDrafts',
      schema: formDraftsSchema,
      defaults: { drafts: [] },
    }),
    openPersistedStore(keyValueStore, { key: 'batch', schema: batchSchema, defaults: EMPTY_BATCH }),
  ]);
  return {
    services,
    reportError,
    api: createApiClient(services.httpClient, settings.getState().installId),
    database,
    settings,
    formDrafts,
    batch,
    quota,
    entitlement,
    activeUpload: createStore<ActiveUpload | null>(() => null),
    runningActionKeys: new Set(),
    locks: {
      files: new Mutex(),
      shares: new Mutex(),
      check: new Mutex(),
      upload: new Mutex(),
      entitlement: new Mutex(),
      batch: new Mutex(),
      batchRun: new Mutex(),
    },
  };
}
