import { randomUUID } from "node:crypto";

import axios, { type AxiosInstance } from "axios";

import type { MutationInput, PullResponse, Schemas } from "../../src/types/api";
import { DevApiClient, type TestLogin } from "../DevApiClient";

const PUSH_RESULT_STATUSES = [200, 403, 409];

interface JobOptions {
  registration?: string;
  customerName?: string;
  description?: string;
  assignedMemberId?: string | null;
}

type PushResult = Schemas["PushResponse"] & { status: number };

interface JobCardIds {
  jobId: string;
  vehicleId: string;
  customerId: string;
}

/** Calls the API directly as a signed-in user, to arrange and inspect test data. */
export class MemberApiClient {
  /** Sends the bearer token; use it for any route without a method here. */
  readonly http: AxiosInstance;

  constructor(
    apiBaseUrl: string,
    readonly session: Schemas["SignInResponse"],
  ) {
    this.http = axios.create({
      baseURL: apiBaseUrl,
      headers: { Authorization: `Bearer ${session.sessionToken}` },
    });
  }

  /** Resolves to the status and results, whether or not the mutations were accepted. */
  async tryPushMutations(inputs: MutationInput[]): Promise<PushResult> {
    const updatedAt = new Date().toISOString();
    const mutations = inputs.map((input) => ({
      id: randomUUID(),
      updatedAt,
      ...input,
    }));
    const { status, data } = await this.http.post<Schemas["PushResponse"]>(
      "/sync/push",
      { mutations },
      { validateStatus: (code) => PUSH_RESULT_STATUSES.includes(code) },
    );
    return { status, ...data };
  }

  /** Rejects unless the server accepts every mutation. */
  async pushMutations(inputs: MutationInput[]): Promise<void> {
    const response = await this.tryPushMutations(inputs);
    if (
      response.status !== 200 ||
      response.results.some(({ error }) => error)
    ) {
      throw new Error(`A mutation was rejected: ${JSON.stringify(response)}`);
    }
  }

  /** Returns one page of the changes after the cursor `since`. */
  async pullChanges(since?: string): Promise<PullResponse> {
    const { data } = await this.http.get<PullResponse>("/sync/pull", {
      params: { since },
    });
    return data;
  }

  /** Creates an open job with a new customer and vehicle. */
  async createJob({
    registration = "KTR482",
    customerName = "Dana Whitfield",
    description = "Front brakes grinding",
    assignedMemberId = null,
  }: JobOptions = {}): Promise<JobCardIds> {
    const customerId = randomUUID();
    const vehicleId = randomUUID();
    const jobId = randomUUID();
    await this.pushMutations([
      {
        type: "customer.create",
        recordId: customerId,
        fields: { name: customerName, phone: null, email: null, address: null },
      },
      {
        type: "vehicle.create",
        recordId: vehicleId,
        fields: {
          customerId,
          registration,
          make: "Toyota",
          model: "Hilux",
          year: 2018,
          odometer: null,
        },
      },
      {
        type: "job.create",
        recordId: jobId,
        fields: {
          customerId,
          vehicleId,
          description,
          assignedMemberId,
          odometer: null,
        },
      },
    ]);
    return { jobId, vehicleId, customerId };
  }
}

/** Signs `login` in through the real sign-in routes. */
export async function signInToApi(
  apiBaseUrl: string,
  login: TestLogin,
): Promise<MemberApiClient> {
  const http = axios.create({ baseURL: apiBaseUrl });
  const devApi = new DevApiClient(apiBaseUrl);
  const { data } = await http.post<Schemas["NonceResponse"]>("/auth/nonce");
  const identityToken = await devApi.createIdentityToken(login, data.nonce);
  const { data: session } = await http.post<Schemas["SignInResponse"]>(
    "/auth/apple",
    { identityToken, fullName: login.name },
  );
  return new MemberApiClient(apiBaseUrl, session);
}
