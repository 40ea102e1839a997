import { type MenuItem, MenuSheet } from "../../components/sheet/MenuSheet";
import { useCurrentMember } from "../../context/ShopProvider";
import { canInvoice } from "../../domain/invoices";
import { canDeleteJob } from "../../domain/permissions";
import type { SheetRequest } from "./sectionProps";

export function JobMenuSheet({
  onOpenSheet,
  onClose,
}: {
  onOpenSheet(request: SheetRequest): void;
  onClose(): void;
}) {
  const member = useCurrentMember();
  const items: MenuItem[] = [
    {
      icon: "create",
      label: "Edit job",
      description: "Description, odometer and mechanic",
      onPress: () => onOpenSheet({ kind: "editJob" }),
    },
  ];
  if (canInvoice(member)) {
    items.push({
      icon: "receipt",
      label: "Invoice job",
      onPress: () => onOpenSheet({ kind: "invoice" }),
    });
  }
  if (canDeleteJob(member)) {
    items.push({
      icon: "trash",
      label: "Delete job",
      isDestructive: true,
      onPress: () => onOpenSheet({ kind: "deleteJob" }),
    });
  }
  return <MenuSheet title="Job options" items={items} onClose={onClose} />;
}
