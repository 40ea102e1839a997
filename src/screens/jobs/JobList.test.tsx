import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { buildJob, buildJobCard } from "../../../test/builders/jobs";
import { renderApp } from "../../../test/renderApp";
import { fillField, flushUpdates } from "../../../test/userActions";

const { vehicle, records } = buildJobCard();

async function renderJobs(jobCount: number): Promise<void> {
  const jobs = Array.from({ length: jobCount }, () => buildJob(vehicle));
  await renderApp({ records: { ...records, jobs } });
}

async function scrollToEnd(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(FlashList), "endReached");
  await flushUpdates();
}

/** Reads the list's data, because it renders only the visible rows. */
function countLoadedJobs(): number {
  return screen.UNSAFE_getByType(FlashList).props.data.length;
}

test("the list starts with one page", async () => {
  await renderJobs(65);

  expect(countLoadedJobs()).toBe(30);
});

test("reaching the end loads the next page", async () => {
  await renderJobs(65);

  await scrollToEnd();

  expect(countLoadedJobs()).toBe(60);
});

test("the last page holds the remaining jobs", async () => {
  await renderJobs(65);
  await scrollToEnd();

  await scrollToEnd();

  expect(countLoadedJobs()).toBe(65);
});

test("a search starts again at the first page", async () => {
  await renderJobs(65);
  await scrollToEnd();

  await fillField("Search jobs", "AB");

  expect(countLoadedJobs()).toBe(30);
});

test("a search scrolls to its first match", async () => {
  await renderJobs(65);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

  await fillField("Search jobs", "AB");

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});
