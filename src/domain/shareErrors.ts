/** The user cancelled while the PDF was built. */
export class ShareCancelledError extends Error {
  override name = 'ShareCancelledError';
}

/** The print module did not finish within the timeout. */
export class RenderTimeoutError extends Error {
  override name = 'RenderTimeoutError';
}

/** The PDF was built, but neither the mail composer nor the share sheet opened. */
export class DeliveryError extends Error {
  override name = 'DeliveryError';
}
