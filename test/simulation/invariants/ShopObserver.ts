import type {
  Invoice,
  Mutation,
  MutationResult,
  Schemas,
  Shop,
} from "../../../src/types/api";
import type { Exchange } from "../SimulatedNetwork";
import type { SimulationBackend } from "../SimulationBackend";
import { countEvent } from "../statistics";
import { checkInvoiceLines } from "./checkInvoices";
import { listRejectionCauses } from "./rejectionCauses";
import { ShopModel } from "./ShopModel";

/** Checks each of the server's answers to one shop against the model, and updates the model. */
export class ShopObserver {
  readonly model: ShopModel;
  readonly resultsByMutationId = new Map<string, MutationResult>();
  readonly invoicesById = new Map<string, Invoice>();
  readonly acceptedStops: Schemas["StopTimer"][] = [];

  constructor(
    private readonly backend: SimulationBackend,
    shopId: string,
    plan: Shop["plan"],
  ) {
    this.model = new ShopModel(shopId, plan);
  }

  async checkExchange(exchange: Exchange): Promise<void> {
    const path = String(exchange.request.url);
    if (path === "/sync/push") this.checkPush(exchange);
    if (/\/(invoice|reopen)$/.test(path))
      await this.checkInvoiceResponse(exchange);
  }

  private checkPush({ device, request, response }: Exchange): void {
    const { mutations }: Schemas["PushRequest"] = JSON.parse(
      String(request.data),
    );
    const { code, results } = JSON.parse(response.data);
    if (code === "sync_reset_required") return;
    expect(results).toHaveLength(mutations.length);

    for (const [index, mutation] of mutations.entries()) {
      const result: MutationResult = results[index];
      const firstResult = this.resultsByMutationId.get(mutation.id);
      if (firstResult) {
        expect(result).toEqual(firstResult);
        continue;
      }
      this.resultsByMutationId.set(mutation.id, result);
      this.checkResult(mutation, result);
      if (result.error) continue;
      this.model.applyMutation(mutation, device);
      device.writeLog.acceptedMutations.push(mutation);
      if (mutation.type === "labourEntry.stop")
        this.acceptedStops.push(mutation);
    }
  }

  private checkResult(mutation: Mutation, { error }: MutationResult): void {
    countEvent(error ? `rejected ${error.code}` : `accepted ${mutation.type}`);
    const expectedCodes = listRejectionCauses(this.model, mutation);
    const isCorrect = error
      ? expectedCodes.includes(error.code)
      : expectedCodes.length === 0;
    if (!isCorrect)
      throw new Error(
        `Unexpected result: ${JSON.stringify({ mutation, error, expectedCodes })}`,
      );
  }

  private async checkInvoiceResponse({
    device,
    response,
  }: Exchange): Promise<void> {
    if (response.status !== 200)
      return countEvent(`invoice refused ${JSON.parse(response.data).code}`);
    const invoice: Invoice = JSON.parse(response.data);
    const knownInvoice = this.invoicesById.get(invoice.id);
    this.invoicesById.set(invoice.id, invoice);
    if (!knownInvoice) {
      countEvent("invoice issued");
      this.model.setJobStatus(invoice.jobId, "invoiced");
      checkInvoiceLines(invoice, await this.backend.fetchRecords(device.login));
      return;
    }
    expect(invoice.snapshot).toEqual(knownInvoice.snapshot);
    if (invoice.supersededAt && !knownInvoice.supersededAt) {
      countEvent("invoice superseded");
      this.model.setJobStatus(invoice.jobId, "open");
    }
  }
}
