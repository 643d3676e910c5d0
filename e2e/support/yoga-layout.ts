import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';
import { readBoxTree } from './box-tree.ts';

const TOLERANCE_PX = 12;
/** Line breaks are only estimated, so a height must differ by more than this factor. */
const HEIGHT_TOLERANCE_FACTOR = 3;

const EDGES = { top: Edge.Top, left: Edge.Left, right: Edge.Right, bottom: Edge.Bottom };

// React Native keeps all of Yoga's deviations from CSS.
const config = Yoga.Config.create();
config.setErrata(Errata.All);

/** Converts a CSS keyword to the name of an enum member: `flex-start` to `FlexStart`. */
function toMemberName(keyword) {
  return keyword.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());
}

/** Returns undefined for a keyword such as `auto`. */
function parseLength(value) {
  if (value.endsWith('%')) return value;
  return value.endsWith('px') ? Number.parseFloat(value) : undefined;
}

function applyFlexStyle(node, style) {
  node.setFlexDirection(FlexDirection[toMemberName(style['flex-direction'])]);
  node.setFlexWrap(Wrap[toMemberName(style['flex-wrap'])] ?? Wrap.NoWrap);
  node.setAlignItems(Align[toMemberName(style['align-items'])] ?? Align.Stretch);
  node.setAlignSelf(Align[toMemberName(style['align-self'])]);
  node.setAlignContent(Align[toMemberName(style['align-content'])] ?? Align.FlexStart);
  node.setJustifyContent(Justify[toMemberName(style['justify-content'])] ?? Justify.FlexStart);
  node.setFlexGrow(Number(style['flex-grow']));
  node.setFlexShrink(Number(style['flex-shrink']));
  node.setFlexBasis(parseLength(style['flex-basis']));
  node.setGap(Gutter.Row, parseLength(style['row-gap']));
  node.setGap(Gutter.Column, parseLength(style['column-gap']));
}

function applyBoxStyle(node, style) {
  node.setWidth(parseLength(style.width));
  node.setHeight(parseLength(style.height));
  // A minimum of 0 is react-native-web's reset, which a phone does not have.
  node.setMinWidth(parseLength(style['min-width']) || undefined);
  node.setMinHeight(parseLength(style['min-height']) || undefined);
  node.setMaxWidth(parseLength(style['max-width']));
  node.setMaxHeight(parseLength(style['max-height']));
  if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
  if ([style['overflow-x'], style['overflow-y']].includes('auto'))
    node.setOverflow(Overflow.Scroll);
  for (const [name, edge] of Object.entries(EDGES)) {
    node.setPosition(edge, parseLength(style[name]));
    node.setMargin(edge, parseLength(style[`margin-${name}`]));
    node.setBorder(edge, parseLength(style[`border-${name}-width`]));
    node.setPadding(edge, parseLength(style[`padding-${name}`]));
  }
}

function measureText({ unwrappedSize, height }, availableWidth, widthMode) {
  const fits = widthMode === MeasureMode.Undefined || unwrappedSize.width <= availableWidth + 1;
  return fits ? unwrappedSize : { width: availableWidth, height };
}

function createNode(box) {
  const node = Yoga.Node.create(config);
  applyFlexStyle(node, box.style);
  applyBoxStyle(node, box.style);
  if (box.unwrappedSize)
    node.setMeasureFunc((width, widthMode) => measureText(box, width, widthMode));
  for (const [index, child] of box.children.entries()) node.insertChild(createNode(child), index);
  return node;
}

/** Reports only the innermost boxes that differ, because their ancestors differ as a result. */
function compareSizes(box, node) {
  const childDifferences = box.children.flatMap((child, index) =>
    compareSizes(child, node.getChild(index)),
  );
  if (childDifferences.length > 0) return childDifferences;

  const { width, height } = node.getComputedLayout();
  const isWidthEqual = Math.abs(width - box.width) <= TOLERANCE_PX;
  const isHeightEqual =
    Math.max(height, box.height) <=
    HEIGHT_TOLERANCE_FACTOR * Math.min(height, box.height) + TOLERANCE_PX;
  if (isWidthEqual && isHeightEqual) return [];
  return [`"${box.label}" is ${box.width}x${box.height} in CSS and ${width}x${height} in Yoga`];
}

/** Lays out the visible screen with Yoga, as a phone does, and lists the boxes whose size changes. */
export async function findYogaDifferences(page) {
  const rootBox = await readBoxTree(page);
  const rootNode = createNode(rootBox);
  rootNode.calculateLayout(rootBox.width, rootBox.height);
  const differences = compareSizes(rootBox, rootNode);
  rootNode.freeRecursive();
  return differences;
}
