/** Jest's preset implements `Text` and `ScrollView` as classes, so their renders can be observed. */
import type { Component } from "react";
import { ScrollView, Text, type TextProps } from "react-native";

type Action = () => Promise<unknown>;

/** Runs `action` and returns each instance of `prototype` that rendered, once per render. */
async function recordRenders<Props>(
  prototype: Component<Props>,
  action: Action,
): Promise<Component<Props>[]> {
  const renderSpy = jest.spyOn(prototype, "render");
  try {
    await action();
    return renderSpy.mock.contexts;
  } finally {
    renderSpy.mockRestore();
  }
}

/** Returns the content of each `Text` that `action` renders, except icons and blank text. */
export async function recordTextRenders(action: Action): Promise<string[]> {
  const instances = await recordRenders<TextProps>(Text.prototype, action);
  return instances
    .map(({ props }) => String(props.children ?? ""))
    .filter((text) => /\w/.test(text));
}

/** Every list and the card's layout contain a `ScrollView`, which renders when they do. */
export async function countScrollViewRenders(action: Action): Promise<number> {
  return (await recordRenders(ScrollView.prototype, action)).length;
}
