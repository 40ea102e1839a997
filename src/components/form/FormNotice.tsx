import { createContext, type ReactNode, useContext } from "react";

/** A notice for every form sheet below it, such as that its job has been locked. */
export const FormNoticeContext = createContext<ReactNode>(null);

export function FormNotice(): ReactNode {
  return useContext(FormNoticeContext);
}
