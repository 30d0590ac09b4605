/** Runs in the page. Scales the mounted text as a phone does; 1 restores it. */
export function scaleText(fontScale: number): void {
  // react-native-web drops the props that limit scaling, so only the React element has them.
  function getMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey];
    while (!/^Text(Input)?$/.test(fiber.type?.displayName)) {
      fiber = fiber.return;
    }
    const props = fiber.memoizedProps;
    return props.allowFontScaling === false
      ? 1
      : (props.maxFontSizeMultiplier ?? Infinity);
  }

  const rules: string[] = [];
  document.adoptedStyleSheets = [];
  if (fontScale === 1) {
    return;
  }
  document
    .querySelectorAll<HTMLElement>('[dir=auto]')
    .forEach((element, index) => {
      const scale = Math.min(fontScale, getMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      rules.push(`[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`);
    });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join('\n'));
  document.adoptedStyleSheets = [styleSheet];
}
