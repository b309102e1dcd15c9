export const EXPORTED_PREVIEW_PORT = 8083;

/** `PREVIEW_URL` names a preview that is already running, which saves the export. */
export const PREVIEW_URL: string =
  process.env.PREVIEW_URL ?? `http://localhost:${EXPORTED_PREVIEW_PORT}`;
