import type { Adapters } from "../../src/types/adapters";
import { fakeCamera } from "./fakeCamera";
import { FakeDateTimePicker } from "./FakeDateTimePicker";
import { FakeFileStore } from "./FakeFileStore";
import { FakePdf } from "./FakePdf";
import { FakeSecureStore } from "./FakeSecureStore";
import { getFirstWeekday } from "./getFirstWeekday";
import { injectPickerFailures } from "./injectPickerFailures";
import { injectQueryFailures } from "./injectQueryFailures";
import { limitDatabaseCount } from "./limitDatabaseCount";

/** Replaces the adapters that cannot run in the browser preview. */
export function createBrowserAdapters(adapters: Adapters): Adapters {
  return {
    ...adapters,
    camera: fakeCamera,
    DateTimePicker: FakeDateTimePicker,
    device: {
      ...adapters.device,
      firstWeekday: getFirstWeekday(adapters.device.locale),
    },
    fileStore: new FakeFileStore(),
    haptics: { playFeedback: () => {} },
    images: injectPickerFailures(adapters.images),
    pdf: new FakePdf(),
    secureStore: new FakeSecureStore(),
    sqlite: injectQueryFailures(limitDatabaseCount(adapters.sqlite)),
  };
}
