/** Safari reads the Blob only once the user has agreed to the download. */
const KEEP_BLOB_MS = 60_000;

/** Has the browser download a Blob, or a `data:` or `blob:` URI. For `.web` twins only. */
export function download(content: Blob | string, fileName: string): void {
  const href = typeof content === 'string' ? content : URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  if (href !== content) setTimeout(() => URL.revokeObjectURL(href), KEEP_BLOB_MS);
}
