import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

const EDGES = { top: Edge.Top, right: Edge.Right, bottom: Edge.Bottom, left: Edge.Left };

/** Gives a Yoga node the layout styles that react-native-web gave the element. */
export function copyStyle(element: Element, node: Node) {
  const styles = element.computedStyleMap();
  const text = (name: string) => String(styles.get(name));

  function length(name: string) {
    if (text(name).endsWith('%')) return text(name) as `${number}%`;
    return text(name).endsWith('px') ? parseFloat(text(name)) : undefined;
  }

  /** CSS's `flex-start` is Yoga's `FlexStart`. */
  const keyword = (name: string, members: object, fallback: number) =>
    members[text(name).replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase())] ?? fallback;

  node.setPositionType(keyword('position', PositionType, PositionType.Relative));
  node.setFlexDirection(keyword('flex-direction', FlexDirection, FlexDirection.Column));
  node.setFlexWrap(keyword('flex-wrap', Wrap, Wrap.NoWrap));
  node.setJustifyContent(keyword('justify-content', Justify, Justify.FlexStart));
  node.setAlignContent(keyword('align-content', Align, Align.FlexStart));
  node.setAlignItems(keyword('align-items', Align, Align.Stretch));
  node.setAlignSelf(keyword('align-self', Align, Align.Auto));
  node.setFlexGrow(Number(text('flex-grow')));
  node.setFlexShrink(Number(text('flex-shrink')));
  node.setFlexBasis(length('flex-basis') ?? 'auto');
  node.setWidth(length('width') ?? 'auto');
  node.setHeight(length('height') ?? 'auto');
  node.setMinWidth(length('min-width') || undefined);
  node.setMinHeight(length('min-height') || undefined);
  node.setMaxWidth(length('max-width'));
  node.setMaxHeight(length('max-height'));
  node.setAspectRatio(parseFloat(text('aspect-ratio')));
  node.setGap(Gutter.Row, length('row-gap'));
  node.setGap(Gutter.Column, length('column-gap'));
  if (/auto|scroll/.test(text('overflow'))) node.setOverflow(Overflow.Scroll);

  for (const [side, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, length(side));
    node.setMargin(edge, length(`margin-${side}`) ?? 'auto');
    node.setPadding(edge, length(`padding-${side}`));
    node.setBorder(edge, parseFloat(getComputedStyle(element)[`border-${side}-width`]));
  }
}
