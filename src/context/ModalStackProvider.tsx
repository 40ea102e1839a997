import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";

import { useRequiredContext } from "./useRequiredContext";

type SetModalIds = Dispatch<SetStateAction<string[]>>;

const SetModalIdsContext = createContext<SetModalIds | null>(null);
const TopModalIdContext = createContext<string | undefined>(undefined);

/** Tracks the open modals. Each is a native window that covers all earlier ones. */
export function ModalStackProvider({ children }: { children: ReactNode }) {
  const [modalIds, setModalIds] = useState<string[]>([]);
  return (
    <SetModalIdsContext value={setModalIds}>
      <TopModalIdContext value={modalIds.at(-1)}>{children}</TopModalIdContext>
    </SetModalIdsContext>
  );
}

/** Keeps the calling modal on the stack while it is mounted, and returns its id. */
export function useModalRegistration(): string {
  const modalId = useId();
  const setModalIds = useRequiredContext(
    SetModalIdsContext,
    "ModalStackProvider",
  );

  useEffect(() => {
    setModalIds((ids) => [...ids, modalId]);
    return () => setModalIds((ids) => ids.filter((id) => id !== modalId));
  }, [modalId, setModalIds]);

  return modalId;
}

/** Returns undefined while no modal is open. */
export function useTopModalId(): string | undefined {
  return useContext(TopModalIdContext);
}
