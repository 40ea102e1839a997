import { render, screen, within } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { MEMBERS } from "../../test/builders/members";
import { buildShop } from "../../test/builders/shops";
import { createTestDevice } from "../../test/createTestDevice";
import { createShopServer } from "../../test/server/createShopServer";
import { PaywallOutlet, PaywallProvider } from "./PaywallProvider";
import { ServicesProvider } from "./ServicesProvider";
import { ShopProvider } from "./ShopProvider";

function Outlets({ testIds }: { testIds: string[] }) {
  return testIds.map((testId) => (
    <View key={testId} testID={testId}>
      <PaywallOutlet />
    </View>
  ));
}

async function renderOutlets(testIds: string[]): Promise<void> {
  const { services } = await createTestDevice(createShopServer());
  const shopData = {
    shop: buildShop(),
    currentMember: MEMBERS.admin,
    members: [],
  };
  render(<Outlets testIds={testIds} />, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesProvider services={services}>
        <ShopProvider shopData={shopData}>
          <PaywallProvider paywall={<Text>Paywall</Text>}>
            {children}
          </PaywallProvider>
        </ShopProvider>
      </ServicesProvider>
    ),
  });
}

test("renders the paywall in the latest outlet only", async () => {
  await renderOutlets(["first", "second"]);

  expect(screen.getAllByText("Paywall")).toHaveLength(1);
  expect(
    within(screen.getByTestId("second")).getByText("Paywall"),
  ).toBeOnTheScreen();
});

test("renders the paywall at the root after the last outlet unmounts", async () => {
  await renderOutlets(["first"]);

  screen.rerender(<Outlets testIds={[]} />);

  expect(screen.getByText("Paywall")).toBeOnTheScreen();
});
