import { Errata, loadYoga, MeasureMode, type MeasureFunction, type Node } from 'yoga-layout/load';
import { copyStyle } from './yogaStyle';

type Box = Record<(typeof MEASURES)[number], number>;

const MEASURES = ['width', 'height', 'left', 'top'] as const;
const TOLERANCE = 3;
/** Yoga's floats are less exact than the browser's, which must not make a line break. */
const SLACK = 0.01;
const loading = loadYoga();

/** In React Native nothing shrinks unless its style says so. */
const NATIVE_DEFAULTS = new CSSStyleSheet();
NATIVE_DEFAULTS.replaceSync(':where(#root *) { flex-shrink: 0 }');

const isView = (element: Element) => getComputedStyle(element).display === 'flex';

const boxesIn = (element: Element): Element[] =>
  [...element.children].flatMap((child) => {
    if (getComputedStyle(child).display === 'contents') return boxesIn(child);
    return child.checkVisibility() && !child.hasAttribute('inert') ? child : [];
  });

/** The browser sets the text, so that only the placing of boxes can differ. */
const measureText =
  (element: Element): MeasureFunction =>
  (width, widthMode) => {
    const copy = element.cloneNode(true) as HTMLElement;
    Object.assign(copy.style, {
      position: 'fixed',
      padding: 0,
      borderWidth: 0,
      minWidth: 0,
      minHeight: 0,
      transform: 'none',
      width: widthMode === MeasureMode.Exactly ? `${width + SLACK}px` : 'max-content',
      maxWidth: widthMode === MeasureMode.AtMost ? `${width + SLACK}px` : 'none',
    });
    const size = document.body.appendChild(copy).getBoundingClientRect();
    copy.remove();
    return { width: size.width, height: size.height };
  };

function browserBox(element: HTMLElement): Box {
  const { clientLeft, clientTop } = element.parentElement!;
  return {
    width: element.offsetWidth,
    height: element.offsetHeight,
    left: element.offsetLeft + clientLeft,
    top: element.offsetTop + clientTop,
  };
}

const describe = ({ width, height, left, top }: Box) =>
  `${Math.round(width)} × ${Math.round(height)} at ${Math.round(left)}, ${Math.round(top)}`;

/** Lays the page out as React Native would, and names each box that then lies elsewhere. */
export async function differences(): Promise<string[]> {
  const Yoga = await loading;
  const config = Yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(0);
  const nodes = new Map<Element, Node>();

  function mirror(element: Element): Node {
    const node = Yoga.Node.create(config);
    nodes.set(element, node);
    copyStyle(element, node);
    if (!isView(element)) node.setMeasureFunc(measureText(element));
    else boxesIn(element).forEach((child, index) => node.insertChild(mirror(child), index));
    return node;
  }

  document.adoptedStyleSheets.push(NATIVE_DEFAULTS);
  const root = mirror(document.querySelector('#root')!);
  document.adoptedStyleSheets.pop();
  root.calculateLayout(innerWidth, innerHeight);

  const found = [...nodes].flatMap(([element, node]) => {
    if (!(element instanceof HTMLElement)) return [];
    const [web, phone] = [browserBox(element), node.getComputedLayout()];
    if (MEASURES.every((each) => Math.abs(web[each] - phone[each]) <= TOLERANCE)) return [];
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
    return `“${name}” is ${describe(phone)}, not ${describe(web)}`;
  });
  root.freeRecursive();
  config.free();
  return found;
}
