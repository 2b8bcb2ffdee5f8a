/** What a phone's JavaScript heap holds after a full collection. */
export async function heapMegabytes({ context, page }) {
  const inspector = await context.newCDPSession(page);
  await inspector.send('HeapProfiler.collectGarbage');
  return (await inspector.send('Runtime.getHeapUsage')).usedSize / 1e6;
}
