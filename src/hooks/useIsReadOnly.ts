import { useCurrentMember, useMembers, useShop } from "../context/ShopProvider";
import { isMemberReadOnly } from "../domain/planLimits";

/** True for every member of a free shop except its operator. */
export function useIsReadOnly(): boolean {
  return isMemberReadOnly(useShop(), useMembers(), useCurrentMember().id);
}
