import type { Mutation } from "../types/api";
import type { ShopServices } from "./shopServices";

/** A record type whose deletion can be undone. */
export type LineType<Type = Mutation["type"]> =
  Type extends `${infer Prefix}.restore` ? Prefix : never;

export function deleteLine(
  { replica }: ShopServices,
  lineType: LineType,
  recordId: string,
): Promise<void> {
  return replica.enqueueMutations({ type: `${lineType}.delete`, recordId });
}

export function restoreLine(
  { replica }: ShopServices,
  lineType: LineType,
  recordId: string,
): Promise<void> {
  return replica.enqueueMutations({ type: `${lineType}.restore`, recordId });
}
