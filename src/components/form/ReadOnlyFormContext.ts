import { createContext, use } from "react";

/** While true, the fields inside it show their values and accept no input. */
export const ReadOnlyFormContext = createContext(false);

export function useIsFormReadOnly(): boolean {
  return use(ReadOnlyFormContext);
}
