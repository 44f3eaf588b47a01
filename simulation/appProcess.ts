import type { StorageServices } from '../src/db/userStorage';
import type { SqliteConnection } from '../src/services/sqlite';

/**
 * One run of the app. Every SQL statement and file operation is a step. After a kill no step has
 * an effect, and the open transaction is lost.
 */
export class AppProcess {
  isKilled = false;
  readonly services: StorageServices;
  private remainingStepCount = Infinity;
  private readonly connections: SqliteConnection[] = [];

  constructor(
    services: StorageServices,
    private readonly onKill: () => void,
  ) {
    this.services = {
      ...services,
      files: {
        openMediaDirectory: (userId) => this.countSteps(services.files.openMediaDirectory(userId)),
      },
      sqlite: {
        openConnection: async (fileName) => {
          const connection = await services.sqlite.openConnection(fileName);
          this.connections.push(connection);
          return this.countSteps(connection);
        },
      },
    };
  }

  killAfterSteps(stepCount: number): void {
    this.remainingStepCount = stepCount;
  }

  kill(): void {
    if (this.isKilled) return;
    this.isKilled = true;
    for (const connection of this.connections) void connection.close();
    this.onKill();
  }

  private countSteps<Service extends object>(service: Service): Service {
    const methods = Object.entries(service).map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        if (this.remainingStepCount-- <= 0) this.kill();
        if (this.isKilled) throw new Error(`The app was killed before ${name}`);
        return method(...parameters);
      },
    ]);
    return Object.fromEntries(methods);
  }
}
