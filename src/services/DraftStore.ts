import type { ScopedStore } from "./ScopedStore";

/** The fields of an unsent form that differ from its initial values. */
type Draft = Record<string, unknown>;

/** Keeps drafts in memory too, so that a form can start from one without waiting. */
export class DraftStore {
  private constructor(
    private readonly store: ScopedStore,
    private readonly drafts: Map<string, Draft>,
  ) {}

  static async load(store: ScopedStore): Promise<DraftStore> {
    return new DraftStore(store, new Map(await store.listEntries<Draft>()));
  }

  getDraft(key: string): Draft | undefined {
    return this.drafts.get(key);
  }

  saveDraft(key: string, draft: Draft): Promise<void> {
    this.drafts.set(key, draft);
    return this.store.setValue(key, draft);
  }

  async deleteDraft(key: string): Promise<void> {
    if (this.drafts.delete(key)) await this.store.removeKeys([key]);
  }
}
