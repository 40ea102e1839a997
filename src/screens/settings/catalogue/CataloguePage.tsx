import { useState } from "react";

import { useShop } from "../../../context/ShopProvider";
import { CatalogueFormPage } from "./CatalogueFormPage";
import { CatalogueStatusPage } from "./CatalogueStatusPage";

export function CataloguePage() {
  const { catalogueUrl } = useShop();
  const [isEditing, setIsEditing] = useState(false);
  return catalogueUrl && !isEditing ? (
    <CatalogueStatusPage
      catalogueUrl={catalogueUrl}
      onEdit={() => setIsEditing(true)}
    />
  ) : (
    <CatalogueFormPage
      catalogueUrl={catalogueUrl}
      onClose={() => setIsEditing(false)}
    />
  );
}
