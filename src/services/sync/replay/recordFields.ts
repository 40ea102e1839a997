import type { Mutation, SyncedRecord } from "../../../types/api";

export interface Author {
  shopId: string;
  memberId: string;
}

type CommonFields = Pick<
  SyncedRecord,
  | "id"
  | "shopId"
  | "createdAt"
  | "createdBy"
  | "updatedAt"
  | "updatedBy"
  | "deletedAt"
>;

/** The fields that the server gives every new record. */
export function createCommonFields(
  { recordId, updatedAt }: Mutation,
  author: Author,
): CommonFields {
  return {
    id: recordId,
    shopId: author.shopId,
    createdAt: updatedAt,
    createdBy: author.memberId,
    updatedAt,
    updatedBy: author.memberId,
    deletedAt: null,
  };
}
