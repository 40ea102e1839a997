import type { ColorName } from "../../theme/createTheme";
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
  /** Must close or replace the menu. Without it, the item shows as unavailable. */
  onPress?(): void;
}

function getLabelColor({ isDestructive, onPress }: MenuItem): ColorName {
  if (!onPress) return "muted";
  return isDestructive ? "danger" : "text";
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
        {items.map((item) => (
          <ListRow
            key={item.label}
            leading={
              <IconTile icon={item.icon} isDestructive={item.isDestructive} />
            }
            title={item.label}
            titleColor={getLabelColor(item)}
            subtitle={item.description}
            onPress={item.onPress}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
