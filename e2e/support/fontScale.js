/** Runs in the page. */
function scaleText(fontScale) {
  // react-native-web drops maxFontSizeMultiplier, so read it from the React element.
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const selector = '[dir=auto], [dir=auto] span, input, textarea';
  const rules = [...document.querySelectorAll(selector)]
    .filter(element => !getComputedStyle(element).fontFamily.includes('Icons'))
    .map((element, index) => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const scale = Math.min(fontScale, getMaxScale(element));
      element.dataset.textIndex = index;
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
    });
  const style = document.createElement('style');
  Object.assign(style, {id: 'font-scale', textContent: rules.join('')});
  document.head.append(style);
}

/** Emulates the phone's font scale, in the app's layout and in its text. */
export async function setFontScale(page, fontScale) {
  await page.evaluate(scale => {
    window.previewFontScale = scale;
    document.getElementById('font-scale')?.remove();
    document
      .querySelectorAll('[data-text-index]')
      .forEach(element => delete element.dataset.textIndex);
  }, fontScale);
  const {width, height} = page.viewportSize();
  for (const nextHeight of [height + 1, height]) {
    await page.setViewportSize({width, height: nextHeight});
    await page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() => requestAnimationFrame(resolve)),
        ),
    );
  }
  if (fontScale !== 1) {
    await page.evaluate(scaleText, fontScale);
  }
}
