export const DEFAULT_PREVIEW_PORT = 8082;

/** Derived from the preview's port, so that several previews can run side by side. */
export function getPrintServerPort(previewPort: number): number {
  return previewPort + 1000;
}

export function getPrintServerUrl(previewPort: number): string {
  return `http://127.0.0.1:${getPrintServerPort(previewPort)}/`;
}
