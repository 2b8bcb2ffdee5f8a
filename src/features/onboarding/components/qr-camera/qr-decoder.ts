/** A phone decodes QR codes by itself. */
export async function prepareQrDecoder(): Promise<void> {}
