import { File } from "expo-file-system";

import { fileStore } from "./fileStore";

jest.mock("expo-crypto", () => ({}));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

function mockFile(name: string, type: string | null): string {
  jest.mocked(File).mockImplementation(() => ({ name, type }) as File);
  return `file:///cache/${encodeURIComponent(name)}`;
}

test("a form part describes its file", async () => {
  const uri = mockFile("INV-7.pdf", "application/pdf");

  expect(await fileStore.createFormPart(uri)).toEqual({
    uri,
    name: "INV-7.pdf",
    type: "application/pdf",
  });
});

test("a form part has a content type when the system detects none", async () => {
  const uri = mockFile("RÉP-7.pdf", null);

  expect(await fileStore.createFormPart(uri)).toMatchObject({
    type: "application/octet-stream",
  });
});
