import { colord, type HsvColor } from "colord";
import { useFormikContext } from "formik";
import { useState } from "react";
import { View } from "react-native";

import { HUE_SPECTRUM } from "../../../theme/palette";
import { useDraftBranding } from "./brandingForm";
import { GradientSlider } from "./GradientSlider";

function convertToHex(color: HsvColor): string {
  return colord(color).toHex().toUpperCase();
}

/** Mixes any colour from its hue, saturation and brightness. */
export function ColorSliders() {
  const { setFieldValue } = useFormikContext();
  const { brandColor } = useDraftBranding();
  const [mixedColor, setMixedColor] = useState<HsvColor | null>(null);
  // Grey has no hue as a hex code, so the sliders keep their own values while those match.
  const color =
    mixedColor && convertToHex(mixedColor) === brandColor
      ? mixedColor
      : colord(brandColor).toHsv();

  function getHexWith(channels: Partial<HsvColor>): string {
    return convertToHex({ ...color, ...channels });
  }

  function changeColor(channels: Partial<HsvColor>): void {
    setMixedColor({ ...color, ...channels });
    void setFieldValue("brandColor", getHexWith(channels));
  }

  return (
    <View>
      <GradientSlider
        label="Hue"
        trackColors={HUE_SPECTRUM}
        value={color.h}
        maxValue={359}
        onChange={(h) => changeColor({ h })}
      />
      <GradientSlider
        label="Saturation"
        trackColors={[getHexWith({ s: 0 }), getHexWith({ s: 100 })]}
        value={color.s}
        maxValue={100}
        onChange={(s) => changeColor({ s })}
      />
      <GradientSlider
        label="Brightness"
        trackColors={[getHexWith({ v: 0 }), getHexWith({ v: 100 })]}
        value={color.v}
        maxValue={100}
        onChange={(v) => changeColor({ v })}
      />
    </View>
  );
}
