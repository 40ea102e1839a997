import type {
  DynoRun,
  Invoice,
  LabourEntry,
  Note,
  PartLine,
} from "../../types/api";

/** A sheet over the job card. With a record it edits that record; without one it adds. */
export type SheetRequest =
  | { kind: "menu" }
  | { kind: "editJob" }
  | { kind: "deleteJob" }
  | { kind: "camera" }
  | { kind: "photoSource" }
  | { kind: "photoViewer"; photoId: string }
  | { kind: "invoice" }
  | { kind: "reopenInvoicedJob"; invoice: Invoice }
  | { kind: "partLine"; line?: PartLine }
  | { kind: "labourEntry"; entry?: LabourEntry }
  | { kind: "dynoRun"; run?: DynoRun }
  | { kind: "note"; note?: Note };

/** Stable across edits to the job, so that a change renders only its own section. */
export interface SectionProps {
  jobId: string;
  isEditable: boolean;
  onOpenSheet(request: SheetRequest): void;
}
