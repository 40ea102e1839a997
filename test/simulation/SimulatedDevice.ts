import { createHttpClient } from "../../src/services/api/httpClient";
import { openDatabase } from "../../src/services/database/openDatabase";
import type { Database } from "../../src/services/database/schema";
import { logUnexpectedError } from "../../src/services/logUnexpectedError";
import {
  openShopServices,
  type ShopServices,
} from "../../src/services/shopServices";
import {
  createUserStore,
  getDatabaseName,
} from "../../src/services/shopStorage";
import type { Adapters } from "../../src/types/adapters";
import type { FakeAdapters } from "../fakes/createFakeAdapters";
import type { Action } from "./actions/Action";
import { AppProcess } from "./AppProcess";
import { checkQueueIsVisible } from "./invariants/checkQueueIsVisible";
import { WriteLog } from "./invariants/WriteLog";
import type { Random } from "./Random";
import type { SimulatedNetwork } from "./SimulatedNetwork";
import type { DeviceLogin } from "./SimulationBackend";
import { countEvent } from "./statistics";

const MAX_RESTART_DELAY_MS = 2_000;

/** A phone that runs the app's real services, and launches them again after a crash. */
export class SimulatedDevice {
  isOffline = false;
  readonly writeLog = new WriteLog();
  private process: AppProcess | null = null;
  private services: ShopServices | null = null;
  private isActionRunning = false;

  constructor(
    readonly login: DeviceLogin,
    private readonly adapters: FakeAdapters,
    private readonly network: SimulatedNetwork,
    private readonly random: Random,
  ) {}

  get isIdle(): boolean {
    return this.services !== null && !this.isActionRunning;
  }

  get isSynced(): boolean {
    const status = this.services?.syncEngine.getStatus();
    return (
      this.isIdle &&
      status?.connection === "online" &&
      status.pendingCount === 0
    );
  }

  async launchApp(): Promise<void> {
    this.process = new AppProcess(this.random, () => this.handleCrash());
    const adapters = this.createProcessAdapters(this.process);
    const { sessionToken, shopId, userId, memberId } = this.login;
    const http = createHttpClient(adapters.api, { sessionToken, onError() {} });
    this.services = await openShopServices(adapters, http, {
      shopId,
      userId,
      memberId,
    });
    await checkQueueIsVisible(
      await this.inspectDatabase(),
      createUserStore(this.adapters, userId).createScope(memberId),
    );
    this.writeLog.observeReplica(this.services.replica);
    this.services.syncEngine.start();
  }

  startAction(action: Action): void {
    const { services, random, writeLog } = this;
    if (!services || this.isActionRunning) return;
    this.isActionRunning = true;
    void action
      .run({ services, random, writeLog })
      .catch(logUnexpectedError)
      .finally(() => (this.isActionRunning = false));
  }

  scheduleCrash(storageCallCount: number): void {
    if (this.process) this.process.remainingCallCount = storageCallCount;
  }

  setClockSkew(skewMs: number): void {
    this.adapters.device.clockSkewMs = skewMs;
  }

  /** Opens the device's database without simulated latency, for assertions. */
  async inspectDatabase(): Promise<Database> {
    const connection = await this.adapters.sqlite.openDatabase(
      getDatabaseName(this.login.memberId),
    );
    return openDatabase(connection, this.random.generateUuid);
  }

  stopSync(): void {
    this.services?.syncEngine.stop();
  }

  deleteDatabase(): Promise<void> {
    return this.adapters.sqlite.deleteDatabase(
      getDatabaseName(this.login.memberId),
    );
  }

  private handleCrash(): void {
    countEvent("fault crash");
    this.stopSync();
    this.services = null;
    this.isActionRunning = false;
    void this.random
      .waitUpTo(MAX_RESTART_DELAY_MS)
      .then(() => this.launchApp())
      .catch(logUnexpectedError);
  }

  private createProcessAdapters(process: AppProcess): Adapters {
    const { adapters, network, random } = this;
    const transport = network.createTransport(this);
    return {
      ...adapters,
      api: {
        ...adapters.api,
        transport: (request) =>
          transport(request).finally(() => process.haltIfCrashed()),
      },
      device: { ...adapters.device, generateUuid: random.generateUuid },
      keyValueStore: process.wrapKeyValueStore(adapters.keyValueStore),
      liveUpdates: network.createLiveUpdates(this),
      sqlite: process.wrapSqlite(adapters.sqlite),
    };
  }
}
