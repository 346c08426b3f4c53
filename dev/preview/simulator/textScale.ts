import { getFiberFromHostInstance, traverseFiber } from 'bippy';
import { Dimensions } from 'react-native';

/** react-native-web renders Text and TextInput with this attribute, and nested Text as a span. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

/** Reads the limit from React's props, because react-native-web does not pass it to the DOM. */
function getMaxScale(element: HTMLElement): number {
  const props = traverseFiber(
    getFiberFromHostInstance(element),
    ({ memoizedProps }) =>
      memoizedProps?.allowFontScaling === false || Boolean(memoizedProps?.maxFontSizeMultiplier),
    true,
  )?.memoizedProps;

  return props?.allowFontScaling === false ? 1 : Number(props?.maxFontSizeMultiplier ?? Infinity);
}

function scaleElement(element: HTMLElement, textScale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const parentText = element.parentElement?.closest(TEXT_SELECTOR);
  const isSizeInherited = parentText && getComputedStyle(parentText).fontSize === fontSize;
  if (isSizeInherited) {
    return;
  }

  const scale = Math.min(textScale, getMaxScale(element));
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/** Imitates the phone's text size setting, which react-native-web lacks. */
export function applyTextScale(textScale: number): void {
  const scaledElements = new WeakSet<HTMLElement>();
  Dimensions.get('window').fontScale = textScale;

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        scaleElement(element, textScale);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
