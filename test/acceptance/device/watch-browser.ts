/** Keeps every sound and notification that a page makes in `made`. They are still the browser's own. */
export function recordSoundsAndNotices() {
  globalThis.made = { Audio: [], Notification: [] };
  for (const [name, list] of Object.entries(globalThis.made)) {
    globalThis[name] = new Proxy(globalThis[name], {
      construct: (Original, args) => list[list.push(new Original(...args)) - 1],
    });
  }
  const { close } = Notification.prototype;
  Notification.prototype.close = function () {
    this.closed = true;
    close.call(this);
  };
}

export const soundsOf = (page) =>
  page.evaluate(() =>
    made.Audio.filter((sound) => !sound.paused && sound.currentTime > 0).map(
      ({ src }) => /.*\/([\w-]+)/.exec(src)[1],
    ),
  );

export const noticesOf = (page) =>
  page.evaluate(() =>
    made.Notification.filter(({ closed }) => !closed).map(({ title, requireInteraction }) => ({
      title,
      stays: requireInteraction,
    })),
  );

/** Playwright keeps every page visible, so this only tells the page that it is not. */
export const setHidden = (page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
