/** Runs in the page. A browser has no system text size, so each text is scaled as its props allow on a phone. */
export function doubleTextSize() {
  function findMaxScale(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber$'))];
    do {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || maxFontSizeMultiplier) {
        return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      }
      fiber = fiber.return;
    } while (typeof fiber.type !== 'string');
    return 2;
  }

  // The sales page is not the app, and is sized in rem.
  if (!document.getElementById('root')) {
    document.documentElement.style.fontSize = '200%';
    return;
  }

  const sizes = [...document.querySelectorAll('[dir="auto"], span, input, textarea')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
      scale: findMaxScale(element),
    };
  });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    Object.assign(element.style, {
      fontSize: `${fontSize * scale}px`,
      lineHeight: `${lineHeight * scale}px`,
    });
  }
}
