import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { NoSelectionPane } from "../../components/NoSelectionPane";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { ShopHeaderTitle } from "../../components/ShopHeaderTitle";
import { SplitView } from "../../components/SplitView";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { SmsThreadPane } from "../smsThread/SmsThreadPane";
import { ThreadList } from "./ThreadList";

export function InboxScreen() {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [searchText, setSearchText] = useState("");
  const [selectedPhone, setSelectedPhone] = useState<string | null>(null);

  function openThread(customerPhone: string): void {
    if (isWide) setSelectedPhone(customerPhone);
    else navigation.navigate("SmsThread", { customerPhone });
  }

  return (
    <SplitView
      list={
        <Screen>
          <ScreenHeader>
            <ShopHeaderTitle title="Inbox" />
            <SearchField
              accessibilityLabel="Search conversations"
              placeholder="Customer or phone number"
              value={searchText}
              onChangeText={setSearchText}
            />
          </ScreenHeader>
          <ThreadList
            searchText={searchText}
            selectedPhone={isWide ? selectedPhone : null}
            onOpenThread={openThread}
          />
        </Screen>
      }
      detail={
        selectedPhone ? (
          <SmsThreadPane key={selectedPhone} customerPhone={selectedPhone} />
        ) : (
          <NoSelectionPane
            icon="chatbubbles-outline"
            title="Choose a conversation"
            message="It opens here, and replies appear as they arrive."
          />
        )
      }
    />
  );
}
