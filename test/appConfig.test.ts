import createReleaseConfig from "../app.config";

const URLS = {
  HOISTBOOK_API_URL: "https://api.hoistbook.invalid",
  HOISTBOOK_PRIVACY_URL: "https://hoistbook.invalid/privacy",
  HOISTBOOK_TERMS_URL: "https://hoistbook.invalid/terms",
};

beforeEach(() => {
  jest.replaceProperty(process, "env", { ...process.env, ...URLS });
});

afterEach(() => jest.restoreAllMocks());

test("passes each URL to the app", () => {
  expect(createReleaseConfig().extra).toMatchObject({
    apiBaseUrl: URLS.HOISTBOOK_API_URL,
    privacyUrl: URLS.HOISTBOOK_PRIVACY_URL,
    termsUrl: URLS.HOISTBOOK_TERMS_URL,
  });
});

test.each(Object.keys(URLS))("throws without %s", (variableName) => {
  delete process.env[variableName];

  expect(createReleaseConfig).toThrow(variableName);
});

test.each(["", "api.hoistbook.invalid", "https://", "https://host:port"])(
  "throws on the malformed URL %j",
  (url) => {
    process.env.HOISTBOOK_API_URL = url;

    expect(createReleaseConfig).toThrow("expected an HTTP or HTTPS URL");
  },
);
