import { useShop } from "../context/ShopProvider";
import { ConnectionPill } from "./ConnectionPill";
import { HeaderTitle } from "./ScreenHeader";
import { ShopLogo } from "./ShopLogo";

interface Props {
  title: string;
  /** Replaces the shop's saved logo, for a preview. */
  logoKey?: string | null;
  isPillCompact?: boolean;
}

/** A tab's title, with the shop's logo and name and the connection pill. */
export function ShopHeaderTitle({ title, logoKey, isPillCompact }: Props) {
  const shop = useShop();
  return (
    <HeaderTitle
      leading={
        <ShopLogo
          logoKey={logoKey === undefined ? shop.logoKey : logoKey}
          height={46}
        />
      }
      overline={shop.name}
      title={title}
    >
      <ConnectionPill isCompact={isPillCompact} />
    </HeaderTitle>
  );
}
