/** Renders the icon and splash images in `assets/` from `assets/mark.svg`. */
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "../dev/backend/chromium";
import { runCommand } from "../dev/cli/runCommand";

const GRADIENT =
  "radial-gradient(circle at 100% 0, #00B4D8cc, #00B4D800 55%), linear-gradient(170deg, #0077B6 15%, #023E8A)";

// Android masks the adaptive icon and the splash image to a circle, so their marks are smaller.
const IMAGES = [
  { name: "icon", size: 1024, markSize: 660, background: GRADIENT },
  { name: "favicon", size: 96, markSize: 72, background: GRADIENT },
  {
    name: "adaptive-icon-background",
    size: 512,
    markSize: 0,
    background: GRADIENT,
  },
  {
    name: "adaptive-icon-foreground",
    size: 1024,
    markSize: 470,
    background: "none",
  },
  { name: "notification-icon", size: 96, markSize: 88, background: "none" },
  { name: "splash-icon", size: 1024, markSize: 760, background: "none" },
];

runCommand(async () => {
  const markSvg = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, markSize, background } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}; }
        svg { width: ${markSize}px; color: white; }
      </style>
      ${markSvg}`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === "none",
    });
  }
  await browser.close();
});
