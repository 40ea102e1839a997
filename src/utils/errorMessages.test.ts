import { describeRejectionCauses, getFailureMessage } from "./errorMessages";

describe("describeRejectionCauses", () => {
  test("includes the cause of a later rejection", () => {
    const text = describeRejectionCauses([
      { errorCode: "record_deleted" },
      { errorCode: "job_invoiced" },
    ]);

    expect(text).toContain("Job was invoiced; your change was not saved.");
  });

  test("states a repeated cause once", () => {
    const text = describeRejectionCauses([
      { errorCode: "job_invoiced" },
      { errorCode: "job_invoiced" },
    ]);

    expect(text).toBe(getFailureMessage("job_invoiced"));
  });

  test("omits not_found for the line of a rejected job", () => {
    const text = describeRejectionCauses([
      { errorCode: "job_limit_reached" },
      { errorCode: "not_found" },
    ]);

    expect(text).toBe(getFailureMessage("job_limit_reached"));
  });
});
