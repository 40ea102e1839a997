import type { Component } from "react";
import { Text, type TextProps } from "react-native";

/**
 * Runs `action` and returns the content of each `Text` that rendered, once per render.
 * Icons and blank text are omitted.
 * Jest's preset implements `Text` as a class, so its `render` method can be observed.
 */
export async function recordTextRenders(
  action: () => Promise<void>,
): Promise<string[]> {
  const renderSpy = jest.spyOn(Text.prototype, "render");
  try {
    await action();
    const instances = renderSpy.mock.contexts as Component<TextProps>[];
    return instances
      .map(({ props }) => String(props.children ?? ""))
      .filter((text) => /\w/.test(text));
  } finally {
    renderSpy.mockRestore();
  }
}
