import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const STYLE_ATTRIBUTE_PATTERN = / (class|style)="[^"]*"/g;

const BROWSER_ONLY_RULES = [
  // Native controls of any role can be selected, which ARIA forbids for buttons.
  "aria-allowed-attr",
  // VoiceOver and TalkBack scroll a native ScrollView without a tab stop.
  "scrollable-region-focusable",
];

/** Returns one line for each element on screen that fails WCAG level A or AA. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page, which would take focus from the app.
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) =>
      `${id}: ${html} ${failureSummary}`
        .replace(STYLE_ATTRIBUTE_PATTERN, "")
        .replace(/\s+/g, " "),
    ),
  );
}
