import type { buildJobCard } from "./builders/jobs";
import { renderApp, type RenderAppOptions, type TestApp } from "./renderApp";
import { pressButton, pressControl } from "./userActions";

/** Renders the app and opens the job card from the list. Pass its lines in `records`. */
export async function renderJobCard(
  { job, vehicle, records }: ReturnType<typeof buildJobCard>,
  options: RenderAppOptions = {},
): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    records: { ...records, ...options.records },
  });
  if (job.status !== "open")
    await pressControl("tab", new RegExp(job.status, "i"));
  await pressButton(new RegExp(vehicle.registration));
  return app;
}
