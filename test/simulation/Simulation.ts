import { logUnexpectedError } from "../../src/services/logUnexpectedError";
import { HOUR_MS, MINUTE_MS } from "../clock";
import {
  createFakeAdapters,
  PULL_INTERVAL_MS,
} from "../fakes/createFakeAdapters";
import { FakeNetwork } from "../fakes/FakeNetwork";
import { FakeServer } from "../server/FakeServer";
import { listActions } from "./actions";
import { CREATE_JOB_ACTION } from "./actions/jobs";
import { checkFinalState } from "./invariants/checkFinalState";
import { ShopObserver } from "./invariants/ShopObserver";
import type { Random } from "./Random";
import { Scheduler } from "./Scheduler";
import { SimulatedDevice } from "./SimulatedDevice";
import { SimulatedNetwork } from "./SimulatedNetwork";
import type { ShopConfig, SimulationBackend } from "./SimulationBackend";
import { countEvent } from "./statistics";

const SHOPS: ShopConfig[] = [
  { plan: "pro", memberKeys: ["admin", "frontDesk", "mechanic", "mechanic"] },
  { plan: "free", memberKeys: ["admin"] },
];
/** Few jobs make conflicts likely. The free shop starts at its limit. */
const INITIAL_JOB_COUNTS = { pro: 2, free: 5 };
const STEP_COUNT = 140;
const MAX_STEP_DURATION_MS = 200;
const CONVERGENCE_TIMEOUT_MS = 3 * MINUTE_MS;
const SHUTDOWN_DURATION_MS = 5_000;
const CLOCK_SKEWS_MS = [-24 * HOUR_MS, 0, 24 * HOUR_MS];

/** One seed: users work through faults, the faults end, and the invariants must hold. */
export class Simulation {
  private readonly scheduler = new Scheduler();
  private readonly network: SimulatedNetwork;
  private readonly observersByDevice = new Map<SimulatedDevice, ShopObserver>();

  constructor(
    private readonly backend: SimulationBackend,
    private readonly random: Random,
  ) {
    this.network = new SimulatedNetwork(
      backend,
      this.scheduler,
      random,
      async (exchange) =>
        this.observersByDevice.get(exchange.device)?.checkExchange(exchange),
    );
  }

  private get devices(): SimulatedDevice[] {
    return [...this.observersByDevice.keys()];
  }

  async run(): Promise<void> {
    for (const config of SHOPS) await this.createShop(config);
    this.network.areFaultsEnabled = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++)
      await this.runStep();
    await this.waitForConvergence();
    for (const [device, observer] of this.observersByDevice) {
      await checkFinalState(
        device,
        observer,
        await this.backend.fetchRecords(device.login),
      );
      await device.deleteDatabase();
    }
  }

  private async createShop(config: ShopConfig): Promise<void> {
    const shopId = this.random.generateUuid();
    const observer = new ShopObserver(this.backend, shopId, config.plan);
    for (const login of await this.backend.createShop(shopId, config)) {
      // `SimulatedDevice` replaces the adapters that would reach this server.
      const unusedServer = new FakeServer();
      const adapters = await createFakeAdapters(
        unusedServer,
        new FakeNetwork(unusedServer),
      );
      const device = new SimulatedDevice(
        login,
        adapters,
        this.network,
        this.random,
      );
      this.observersByDevice.set(device, observer);
      device.setClockSkew(this.random.pickItem(CLOCK_SKEWS_MS));
      device.launchApp().catch(logUnexpectedError);
      await this.waitForEmptyQueues();
      if (login.role === "admin")
        await this.createJobs(device, INITIAL_JOB_COUNTS[config.plan]);
    }
  }

  private async createJobs(
    device: SimulatedDevice,
    jobCount: number,
  ): Promise<void> {
    // One push then creates them all.
    device.isOffline = true;
    for (let index = 0; index < jobCount; index++) {
      device.startAction(CREATE_JOB_ACTION);
      await this.scheduler.advanceUntil(
        () => device.isIdle,
        CONVERGENCE_TIMEOUT_MS,
      );
    }
    device.isOffline = false;
    await this.waitForEmptyQueues();
  }

  private async runStep(): Promise<void> {
    const { random } = this;
    const device = random.pickItem(this.devices);
    if (random.generateBoolean(0.12)) device.isOffline = !device.isOffline;
    if (random.generateBoolean(0.06))
      device.scheduleCrash(random.generateInteger(0, 40));
    if (random.generateBoolean(0.04)) {
      countEvent("fault clockChange");
      device.setClockSkew(random.pickItem(CLOCK_SKEWS_MS));
    }
    if (random.generateBoolean(0.005)) {
      countEvent("fault newEpoch");
      await this.backend.startEpoch();
    }
    device.startAction(random.pickWeightedItem(listActions(device.login.role)));
    await this.scheduler.advanceTime(
      random.generateInteger(0, MAX_STEP_DURATION_MS),
    );
  }

  /** Only the engine's own retries and periodic pull bring the devices up to date. */
  private async waitForConvergence(): Promise<void> {
    this.network.areFaultsEnabled = false;
    for (const device of this.devices) {
      device.isOffline = false;
      device.scheduleCrash(Infinity);
    }
    await this.waitForEmptyQueues();
    await this.scheduler.advanceTime(PULL_INTERVAL_MS);
    this.devices.forEach((device) => device.stopSync());
    await this.scheduler.advanceTime(SHUTDOWN_DURATION_MS);
  }

  private async waitForEmptyQueues(): Promise<void> {
    const listUnsyncedLogins = () =>
      this.devices
        .filter((device) => !device.isSynced)
        .map(({ login }) => login);
    await this.scheduler.advanceUntil(
      () => listUnsyncedLogins().length === 0,
      CONVERGENCE_TIMEOUT_MS,
    );
    expect(listUnsyncedLogins()).toEqual([]);
  }
}
