import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";
import {
  Dimensions,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import {
  flushUpdates,
  getTopLayer,
  pressButton,
} from "../../../test/userActions";
import { BrandThemeProvider } from "../../context/BrandThemeProvider";
import { FeedbackProvider, useFeedback } from "../../context/FeedbackProvider";
import { ModalStackProvider } from "../../context/ModalStackProvider";
import { WindowInsetsProvider } from "../../context/WindowInsetsProvider";
import { FooterButton } from "../FooterButton";
import { SplitView } from "../SplitView";
import { ToastOutlet } from "../ToastOutlet";
import { Sheet } from "./Sheet";

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <WindowInsetsProvider>
        <ModalStackProvider>
          <BrandThemeProvider>
            <FeedbackProvider>
              {children}
              <ToastOutlet />
            </FeedbackProvider>
          </BrandThemeProvider>
        </ModalStackProvider>
      </WindowInsetsProvider>
    </SafeAreaInsetsContext>
  );
}

function TestSheet({ onClose }: { onClose?: () => void }) {
  const { showToast } = useFeedback();
  return (
    <Sheet
      title="Details"
      onClose={onClose}
      footer={
        <FooterButton
          label="Copy"
          onPress={() => showToast({ message: "Copied" })}
        />
      }
    >
      <TextInput />
    </Sheet>
  );
}

async function renderWithProviders(children: ReactNode): Promise<void> {
  render(<>{children}</>, { wrapper: Providers });
  await flushUpdates();
}

function listViewStyles() {
  return screen
    .UNSAFE_getAllByType(View)
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {});
}

function mockFocusedInput(top: number, height: number): void {
  const input: Pick<TextInput, "measureLayout"> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 300, height),
  };
  jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValueOnce(input as TextInput);
}

test("a toast appears inside the open sheet only", async () => {
  await renderWithProviders(<TestSheet />);

  await pressButton("Copy");

  expect(getTopLayer().getByText("Copied")).toBeOnTheScreen();
  expect(screen.getAllByText("Copied")).toHaveLength(1);
});

test("a toast stays after its sheet closes", async () => {
  await renderWithProviders(<TestSheet />);
  await pressButton("Copy");

  screen.rerender(<View />);

  expect(screen.getByText("Copied")).toBeOnTheScreen();
});

test("pressing a toast dismisses it", async () => {
  await renderWithProviders(<TestSheet />);
  await pressButton("Copy");

  fireEvent.press(screen.getByText("Copied"));

  expect(screen.queryByText("Copied")).not.toBeOnTheScreen();
});

test("the system back action closes the sheet", async () => {
  const onClose = jest.fn();
  await renderWithProviders(<TestSheet onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await flushUpdates();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet opened from a tab is padded by the window's bottom inset", async () => {
  await renderWithProviders(<SplitView list={<TestSheet />} detail={null} />);

  expect(listViewStyles()).toContainEqual(
    expect.objectContaining({ paddingBottom: INSETS.bottom }),
  );
});

test("the footer wraps at 200% text", async () => {
  Dimensions.set({
    window: { width: 320, height: 640, scale: 2, fontScale: 2 },
  });

  await renderWithProviders(<TestSheet />);

  expect(listViewStyles()).toContainEqual(
    expect.objectContaining({ flexWrap: "wrap" }),
  );
});

test("shrinking the content scrolls to the focused input on iOS only", async () => {
  await renderWithProviders(<TestSheet />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  mockFocusedInput(400, 50);

  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 300 } } });

  const expectedCalls =
    Platform.OS === "ios" ? [[{ y: 182, animated: false }]] : [];
  expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedCalls);
});
