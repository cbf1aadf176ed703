export const DEFAULT_PREVIEW_PORT = 8082;

/** Derived from the preview's port, so that several previews can run side by side. */
export function getPrintServerPort(previewPort: number): number {
  return previewPort + 1000;
}
