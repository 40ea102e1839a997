import type { Images } from "../../src/types/media";
import { getTestOverrides } from "../testOverrides";

/** Fails to open the picker while the test override `isImagePickerFailing` is set. */
export function injectPickerFailures(images: Images): Images {
  return {
    ...images,
    async pickImages(maxCount) {
      if (getTestOverrides().isImagePickerFailing)
        throw new Error("The picker has isImagePickerFailing=true");
      return images.pickImages(maxCount);
    },
  };
}
