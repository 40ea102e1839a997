import type { Job } from "../../types/api";
import { DeleteJobSheet } from "./DeleteJobSheet";
import { DynoRunSheet } from "./dyno/DynoRunSheet";
import { EditJobSheet } from "./EditJobSheet";
import { InvoiceConfirmationSheet } from "./invoicing/InvoiceConfirmationSheet";
import { ReopenInvoicedJobSheet } from "./invoicing/ReopenInvoicedJobSheet";
import { JobMenuSheet } from "./JobMenuSheet";
import { LabourEntrySheet } from "./labour/LabourEntrySheet";
import { NoteSheet } from "./notes/NoteSheet";
import { PartLineSheet } from "./parts/PartLineSheet";
import { CameraModal } from "./photos/CameraModal";
import { PhotoSourceSheet } from "./photos/PhotoSourceSheet";
import { PhotoViewer } from "./photos/PhotoViewer";
import type { SheetRequest } from "./sectionProps";

interface Props {
  job: Job;
  request: SheetRequest;
  onChangeSheet(request: SheetRequest | null): void;
  onJobDeleted(): void;
}

export function JobCardSheet({
  job,
  request,
  onChangeSheet,
  onJobDeleted,
}: Props) {
  const closeSheet = () => onChangeSheet(null);
  switch (request.kind) {
    case "menu":
      return <JobMenuSheet onOpenSheet={onChangeSheet} onClose={closeSheet} />;
    case "editJob":
      return <EditJobSheet job={job} onClose={closeSheet} />;
    case "deleteJob":
      return (
        <DeleteJobSheet
          jobId={job.id}
          onDeleted={onJobDeleted}
          onClose={closeSheet}
        />
      );
    case "camera":
      return <CameraModal jobId={job.id} onClose={closeSheet} />;
    case "photoSource":
      return (
        <PhotoSourceSheet
          jobId={job.id}
          onOpenCamera={() => onChangeSheet({ kind: "camera" })}
          onClose={closeSheet}
        />
      );
    case "photoViewer":
      return (
        <PhotoViewer
          job={job}
          initialPhotoId={request.photoId}
          onClose={closeSheet}
        />
      );
    case "invoice":
      return (
        <InvoiceConfirmationSheet
          job={job}
          onOpenSheet={onChangeSheet}
          onClose={closeSheet}
        />
      );
    case "reopenInvoicedJob":
      return (
        <ReopenInvoicedJobSheet
          invoice={request.invoice}
          onClose={closeSheet}
        />
      );
    case "partLine":
      return (
        <PartLineSheet
          jobId={job.id}
          line={request.line}
          onClose={closeSheet}
        />
      );
    case "labourEntry":
      return (
        <LabourEntrySheet
          job={job}
          entry={request.entry}
          onClose={closeSheet}
        />
      );
    case "dynoRun":
      return (
        <DynoRunSheet jobId={job.id} run={request.run} onClose={closeSheet} />
      );
    case "note":
      return (
        <NoteSheet jobId={job.id} note={request.note} onClose={closeSheet} />
      );
  }
}
