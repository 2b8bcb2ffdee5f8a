/** Settings lists the themes with `Object.entries`, so until a restart that screen, and no other, throws. */
export const breakSettings = (page) =>
  page.evaluate(() => {
    const { entries } = Object;
    Object.entries = (object) => {
      if (object.system && object.dark) throw new Error('Broken on purpose');
      return entries(object);
    };
  });
