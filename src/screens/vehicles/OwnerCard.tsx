import { ListRow } from "../../components/ListRow";
import { SectionCard } from "../../components/SectionCard";
import { useShop } from "../../context/ShopProvider";
import { formatPhoneNumber } from "../../domain/phoneNumber";
import type { Customer } from "../../types/api";

export function OwnerCard({
  owner: { name, phone, email, address },
}: {
  owner: Customer;
}) {
  const { country } = useShop();
  return (
    <SectionCard icon="person" title="Owner">
      <ListRow
        title={name}
        subtitle={phone ? formatPhoneNumber(phone, country) : "No phone number"}
      />
      {email !== null && <ListRow title={email} subtitle="E-mail" />}
      {address !== null && <ListRow title={address} subtitle="Address" />}
    </SectionCard>
  );
}
