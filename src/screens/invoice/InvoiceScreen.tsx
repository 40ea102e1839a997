import { Banner } from "../../components/Banner";
import { ConnectionPill } from "../../components/ConnectionPill";
import { EmptyState } from "../../components/EmptyState";
import { QueryContent } from "../../components/QueryContent";
import { Screen, ScreenContent } from "../../components/Screen";
import { HeaderBar, ScreenHeader } from "../../components/ScreenHeader";
import { BrandThemeProvider } from "../../context/BrandThemeProvider";
import { useShop } from "../../context/ShopProvider";
import { isPdfIncluded } from "../../domain/invoices";
import { useInvoice } from "../../hooks/useInvoices";
import type { Invoice } from "../../types/api";
import type { ScreenProps } from "../../types/navigation";
import { InvoiceDocument } from "./InvoiceDocument";
import { InvoiceEmailList } from "./InvoiceEmailList";
import { InvoiceFooter } from "./InvoiceFooter";
import { SupersededBanner } from "./SupersededBanner";

export function InvoiceScreen({ navigation, route }: ScreenProps<"Invoice">) {
  const query = useInvoice(route.params.invoiceId);
  return (
    <Screen>
      <ScreenHeader>
        <HeaderBar title="Invoice" onBack={navigation.goBack}>
          <ConnectionPill />
        </HeaderBar>
      </ScreenHeader>
      <ScreenContent>
        <QueryContent query={query}>
          {(invoice) => <InvoiceContent invoice={invoice} />}
        </QueryContent>
      </ScreenContent>
      {query.data && <InvoiceFooter invoice={query.data} />}
    </Screen>
  );
}

function InvoiceContent({ invoice }: { invoice: Invoice | null }) {
  const shop = useShop();
  if (!invoice) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="The invoice is on its way"
        message="It has been issued, and appears here as soon as this device reconnects."
      />
    );
  }
  return (
    <>
      <SupersededBanner invoice={invoice} />
      {!isPdfIncluded(invoice, shop) && (
        <Banner
          tone="brand"
          icon="sparkles"
          title="PDF invoices are part of Pro"
          message="Upgrade to share, print or e-mail this invoice."
        />
      )}
      <InvoiceEmailList invoiceId={invoice.id} />
      <BrandThemeProvider brandColor={invoice.snapshot.shop.brandColor}>
        <InvoiceDocument invoice={invoice} />
      </BrandThemeProvider>
    </>
  );
}
