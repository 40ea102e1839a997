import type { Schemas } from "../../types/api";
import { HttpRequestError } from "../../types/HttpRequestError";
import type { HttpClient } from "./httpClient";

// A photo of about 1 MB must fit through a weak mobile connection.
const TRANSFER_TIMEOUT_MS = 120_000;

type UploadTarget = { kind: "logo" } | { kind: "photo"; photoId: string };

/** Resolves to the file's storage key. */
export async function uploadImage(
  http: HttpClient,
  target: UploadTarget,
  file: Blob,
): Promise<string> {
  const form = new FormData();
  for (const [name, value] of Object.entries(target)) form.append(name, value);
  form.append("file", file);
  const { data } = await http.post<Schemas["UploadResponse"]>("/photos", form, {
    headers: { "Content-Type": "multipart/form-data" },
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return data.storageKey;
}

export async function downloadImage(
  http: HttpClient,
  storageKey: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const { data, headers } = await http.get<ArrayBuffer>(
    `/photos/${storageKey}`,
    {
      responseType: "arraybuffer",
      timeout: TRANSFER_TIMEOUT_MS,
    },
  );
  // A captive portal answers 200 with HTML, which must not be cached as the image.
  const contentType = String(headers["content-type"]);
  if (!contentType.startsWith("image/")) {
    throw new HttpRequestError(
      "unreachable",
      `contentType=${contentType}; expected an image`,
    );
  }
  return new Uint8Array(data);
}
