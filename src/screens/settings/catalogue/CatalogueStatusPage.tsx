import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { Banner } from "../../../components/Banner";
import { Card } from "../../../components/Card";
import { DividedList } from "../../../components/Divider";
import { ErrorBanner } from "../../../components/ErrorBanner";
import { FooterButton } from "../../../components/FooterButton";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { ReadOnlyBanner } from "../../../components/ReadOnlyBanner";
import { ConfirmSheet } from "../../../components/sheet/ConfirmSheet";
import { usePaywall } from "../../../context/PaywallProvider";
import { useShop } from "../../../context/ShopProvider";
import {
  useCatalogueActions,
  useCatalogueStatus,
} from "../../../hooks/useCatalogue";
import { useIsReadOnly } from "../../../hooks/useIsReadOnly";
import type { CatalogueStatus } from "../../../services/catalogueService";
import { getErrorMessage } from "../../../utils/errorMessages";
import { formatCount } from "../../../utils/formatText";
import { SettingsNote } from "../SettingsNote";
import { SettingsPage } from "../SettingsPage";
import { formatCatalogueUrl } from "./catalogueForm";

interface Props {
  catalogueUrl: string;
  onEdit(): void;
}

export function CatalogueStatusPage({ catalogueUrl, onEdit }: Props) {
  const status = useCatalogueStatus();
  const { disconnectCatalogue } = useCatalogueActions();
  const { requirePro } = usePaywall();
  const isReadOnly = useIsReadOnly();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  return (
    <SettingsPage
      title="Parts catalogue"
      footer={
        <>
          <FooterButton
            variant="secondary"
            label="Change"
            onPress={() => requirePro("catalogue", onEdit)}
          />
          <FooterButton
            label="Test connection"
            onPress={() => requirePro("catalogue", status.refetch)}
          />
        </>
      }
    >
      <ReadOnlyBanner />
      <StatusBanner status={status} />
      <Card>
        <DividedList>
          <ListRow
            leading={<IconTile icon="library" />}
            title="InvenTree"
            subtitle={formatCatalogueUrl(catalogueUrl)}
          />
          <ListRow
            leading={<IconTile icon="key" />}
            title="API key"
            subtitle="Stored encrypted"
          />
        </DividedList>
      </Card>
      <SettingsNote>
        Add part shows matching parts with their stock. The front desk still
        sets prices, and Hoistbook never changes your stock.
      </SettingsNote>
      {!isReadOnly && (
        <Card>
          <ListRow
            leading={<IconTile icon="trash" isDestructive />}
            title="Remove catalogue"
            titleColor="danger"
            onPress={() => setIsConfirmingRemoval(true)}
          />
        </Card>
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove catalogue?"
          message="Hoistbook deletes the address and key. Parts already on job cards stay as they are."
          confirmLabel="Remove"
          isDestructive
          onConfirm={disconnectCatalogue}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </SettingsPage>
  );
}

function StatusBanner({ status }: { status: UseQueryResult<CatalogueStatus> }) {
  const { plan } = useShop();
  if (plan !== "pro")
    return (
      <Banner
        tone="warning"
        icon="pause-circle"
        title="Paused"
        message="Looking parts up needs the Pro plan."
      />
    );
  if (status.isFetching || status.isPending)
    return (
      <Banner
        tone="neutral"
        icon="sync"
        title="Testing the connection…"
        message="This can take a few seconds."
      />
    );
  if (status.isError)
    return (
      <ErrorBanner
        title="The test failed"
        message={getErrorMessage(status.error)}
      />
    );
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title="Connected"
      message={`${formatCount(status.data.partCount, "part")} ready to look up.`}
    />
  );
}
