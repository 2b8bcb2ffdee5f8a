/**
 * Runs in the page. A browser has no setting for text alone, so this enlarges each text as a phone would:
 * up to the `maxFontSizeMultiplier` of the component that drew it. A scale of 1 undoes it.
 */
export function scaleText(scale: number) {
  const limitOf = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  };

  globalThis.scaledTexts?.forEach(({ element, usual }) => Object.assign(element.style, usual));
  const texts = scale === 1 ? [] : [...document.querySelectorAll<HTMLElement>('[dir="auto"], input')];
  globalThis.scaledTexts = texts.map((element) => {
    const times = (size: string) =>
      size.replace(/[\d.]+/, (pixels) => String(Number(pixels) * Math.min(scale, limitOf(element))));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      usual: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      scaled: { fontSize: times(fontSize), lineHeight: times(lineHeight) },
    };
  });
  globalThis.scaledTexts.forEach(({ element, scaled }) => Object.assign(element.style, scaled));
}

/** React Native for Web always reports a font scale of 1. From the next load, this page's reports the simulated one. */
export const reportFontScale = (context) =>
  context.route('**/_expo/static/js/**', async (route) => {
    const script = await (await fetch(route.request().url())).text();
    const body = script.replaceAll('fontScale: 1,', 'fontScale: globalThis.fontScale ?? 1,');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
