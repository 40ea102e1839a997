import { Agent } from "node:http";

import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from "axios";

import { runDatabaseSteps } from "../../dev/backend/database";
import { PYTHON_PATH, SERVER_DIRECTORY } from "../../dev/backend/paths";
import { findFreePort, LOOPBACK_HOST } from "../../dev/backend/ports";
import { ProcessGroup } from "../../dev/backend/ProcessGroup";
import { generateDatabaseUrl } from "../../dev/backend/startTestBackend";
import type { MemberIdentity } from "../../src/services/shopServices";
import type {
  ChangedRecords,
  PullResponse,
  Role,
  Shop,
} from "../../src/types/api";
import { getTimestamp } from "../clock";

export interface ShopConfig {
  plan: Shop["plan"];
  /** The member of each device. */
  memberKeys: ("admin" | "frontDesk" | "mechanic")[];
}

export interface DeviceLogin extends MemberIdentity {
  role: Role;
  sessionToken: string;
}

/** The real API (`server/tests/support/simulation_app.py`) and a database, shared by all seeds. */
export class SimulationBackend {
  private readonly databaseUrl = generateDatabaseUrl();
  private readonly processes = new ProcessGroup();
  private readonly httpAgent = new Agent({ keepAlive: true });
  private readonly http: AxiosInstance = axios.create({
    httpAgent: this.httpAgent,
  });

  async start(): Promise<void> {
    await runDatabaseSteps(this.databaseUrl, ["create", "migrate"]);
    const port = await findFreePort();
    this.processes.startProcess(
      PYTHON_PATH,
      [
        "-m",
        "uvicorn",
        "tests.support.simulation_app:create_simulation_app",
        "--factory",
        `--host=${LOOPBACK_HOST}`,
        `--port=${port}`,
        "--log-level=warning",
        "--timeout-keep-alive=600",
      ],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DATABASE_URL: this.databaseUrl },
      },
    );
    this.http.defaults.baseURL = `http://${LOOPBACK_HOST}:${port}`;
    await this.processes.waitForUrl(`${this.http.defaults.baseURL}/health`);
  }

  async stop(): Promise<void> {
    this.httpAgent.destroy();
    await this.processes.stopProcesses();
    await runDatabaseSteps(this.databaseUrl, ["drop"]);
  }

  /** The server handles the request at the current simulated time. */
  sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const headers = { ...config.headers, "x-simulated-time": getTimestamp() };
    return this.http.request({ ...config, headers });
  }

  async createShop(
    shopId: string,
    { plan, memberKeys }: ShopConfig,
  ): Promise<DeviceLogin[]> {
    const { data } = await this.sendRequest<DeviceLogin[]>({
      method: "post",
      url: "/simulation/shops",
      data: { shopId, plan, memberKeys },
    });
    return data;
  }

  async startEpoch(): Promise<void> {
    await this.sendRequest({ method: "post", url: "/simulation/epochs" });
  }

  /** Resolves to every record that the member may pull. */
  async fetchRecords({ sessionToken }: DeviceLogin): Promise<ChangedRecords> {
    const { data } = await this.sendRequest<PullResponse>({
      url: "/sync/pull",
      headers: { Authorization: `Bearer ${sessionToken}` },
    });
    expect(data.remainingCount).toBe(0);
    return data.changes;
  }
}
