/**
 * Paints the boxes, text and images of a react-native-web page on a canvas. Screenshot libraries
 * are more exact, but block the page for too long to run at a video frame rate.
 */
type Context = CanvasRenderingContext2D;

const svgImages = new WeakMap<SVGSVGElement, HTMLImageElement>();

function getSvgImage(svg: SVGSVGElement, { width, height }: DOMRect): HTMLImageElement {
  const cachedImage = svgImages.get(svg);
  if (cachedImage) return cachedImage;
  const sizedSvg = svg.cloneNode(true) as SVGSVGElement;
  sizedSvg.setAttribute("width", String(width));
  sizedSvg.setAttribute("height", String(height));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(sizedSvg))}`;
  svgImages.set(svg, image);
  return image;
}

/** Scales `image` to cover `box`. */
function paintImage(context: Context, image: HTMLImageElement, box: DOMRect) {
  if (!image.naturalWidth) return;
  const scale = Math.max(box.width / image.naturalWidth, box.height / image.naturalHeight);
  const width = box.width / scale;
  const height = box.height / scale;
  const left = (image.naturalWidth - width) / 2;
  const top = (image.naturalHeight - height) / 2;
  context.drawImage(image, left, top, width, height, box.x, box.y, box.width, box.height);
}

/** Paints each word where the browser laid it out. Chinese can wrap after any character. */
function paintText(context: Context, node: Text, style: CSSStyleDeclaration) {
  context.font = `${style.fontSize} ${style.fontFamily}`;
  context.letterSpacing = `${parseFloat(style.letterSpacing) || 0}px`;
  context.fillStyle = style.color;
  const range = document.createRange();
  for (const { 0: word, index } of node.data.matchAll(/[!-~]+|\S/gu)) {
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const { left, top } = range.getBoundingClientRect();
    context.fillText(word, left, top + context.measureText(word).fontBoundingBoxAscent);
  }
}

function getZIndex(element: Element): number {
  return Number(getComputedStyle(element).zIndex) || 0;
}

function paintElement(context: Context, element: Element) {
  const style = getComputedStyle(element);
  if (style.display === "none" || style.visibility === "hidden") return;
  const box = element.getBoundingClientRect();
  if (element instanceof HTMLImageElement) return paintImage(context, element, box);
  if (element instanceof SVGSVGElement) return paintImage(context, getSvgImage(element, box), box);

  context.save();
  context.globalAlpha *= Number(style.opacity);
  context.fillStyle = style.backgroundColor;
  context.beginPath();
  context.roundRect(box.x, box.y, box.width, box.height, parseFloat(style.borderTopLeftRadius));
  context.fill();
  if (style.overflow !== "visible") context.clip();

  for (const node of element.childNodes) if (node instanceof Text) paintText(context, node, style);
  const children = [...element.children].sort(
    (first, second) => getZIndex(first) - getZIndex(second),
  );
  for (const child of children) paintElement(context, child);
  context.restore();
}

/** Centres `screen` on black and keeps its proportions, as Android's virtual display does. */
export function paintScreen(context: Context, screen: HTMLElement) {
  const { width, height } = context.canvas;
  const scale = Math.min(width / screen.offsetWidth, height / screen.offsetHeight);
  context.reset();
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.scale(scale, scale);
  context.translate(-screen.offsetWidth / 2, -screen.offsetHeight / 2);
  paintElement(context, screen);
}
