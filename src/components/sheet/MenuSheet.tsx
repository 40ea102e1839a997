import { DividedList } from "../Divider";
import type { IconName } from "../Icon";
import { IconTile } from "../IconTile";
import { ListRow } from "../ListRow";
import { Sheet } from "./Sheet";

export interface MenuItem {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Must close or replace the menu. */
  onPress(): void;
}

export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
}) {
  return (
    <Sheet title={title} onClose={onClose} isPadded={false}>
      <DividedList>
        {items.map(({ icon, label, description, isDestructive, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} isDestructive={isDestructive} />}
            title={label}
            titleColor={isDestructive ? "danger" : "text"}
            subtitle={description}
            onPress={onPress}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
