import {
  searchCustomersByName,
  updateCustomer,
} from "../services/customerService";
import type { Customer } from "../types/api";
import { useLocalQuery } from "./useLocalQuery";
import { type Bound, useServiceFunction } from "./useServiceFunction";

const SUGGESTION_LIMIT = 4;

export function useCustomerSuggestions(nameText: string): Customer[] {
  const { data = [] } = useLocalQuery({
    queryKey: ["customerSuggestions", nameText],
    tableNames: ["customers"],
    queryFn: (services) =>
      searchCustomersByName(services, nameText, SUGGESTION_LIMIT),
    keepsPreviousData: true,
  });
  return data;
}

interface CustomerActions {
  updateCustomer: Bound<typeof updateCustomer>;
}

export function useCustomerActions(): CustomerActions {
  return { updateCustomer: useServiceFunction(updateCustomer) };
}
