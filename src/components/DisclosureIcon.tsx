import { Icon } from "./Icon";

/** Marks a row that opens a screen or sheet. */
export function DisclosureIcon() {
  return <Icon name="chevron-forward" size={18} color="muted" />;
}
