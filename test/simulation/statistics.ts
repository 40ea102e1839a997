/** Counts what the seeds exercised, so that a run shows its own coverage. */
const countsByName = new Map<string, number>();

export function countEvent(name: string): void {
  countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
}

export function formatStatistics(): string {
  return [...countsByName]
    .map(([name, count]) => `${name}: ${count}\n`)
    .sort()
    .join("");
}
