import type { AppServices } from '@/services/appServices';

const NEVER = new Promise<never>(() => undefined);
const SYNCHRONOUS_METHODS = ['getUri'];

/**
 * Wraps the services that have lasting effects. Each call to one is a step. Once the process is
 * killed no further step runs or returns, which is what a killed app looks like to its storage.
 */
export function createKillableServices(services: AppServices) {
  let remainingStepCount = Infinity;

  function guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get(target, name: string) {
        if (typeof target[name] !== 'function' || SYNCHRONOUS_METHODS.includes(name)) {
          return target[name];
        }
        return (...parameters: unknown[]) => {
          remainingStepCount -= 1;
          return remainingStepCount < 0 ? NEVER : target[name](...parameters);
        };
      },
    });
  }

  return {
    services: {
      ...services,
      httpClient: guardService(services.httpClient),
      fileStore: guardService(services.fileStore),
      keyValueStore: guardService(services.keyValueStore),
      openSqlConnection: async () => guardService(await services.openSqlConnection()),
    } satisfies AppServices,
    /** Lets `stepCount` more steps run, and kills the process at the next one. */
    killAtStep(stepCount: number) {
      remainingStepCount = stepCount;
    },
    killProcess() {
      remainingStepCount = -1;
    },
    isKilled: () => remainingStepCount < 0,
    /** SQLite does this when it reopens a file. The statement fails if no transaction is open. */
    async rollBackOpenTransaction() {
      const connection = await services.openSqlConnection();
      await connection.executeStatement('ROLLBACK', []).catch(() => undefined);
    },
  };
}
