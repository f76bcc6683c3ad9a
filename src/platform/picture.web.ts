/** Such as half an emoji, which a paste can leave in a title. */
const NOT_XML = /[\p{Cs}\ufffe\uffff]/gu;

/**
 * Has the browser itself paint an element, inside an SVG, so that every script and emoji comes out
 * as on screen. The app has no fonts or images to embed, so its style sheets are enough. Libraries
 * copy each node's computed style instead, which takes several times as long.
 */
export async function pictureOf(element: HTMLElement): Promise<HTMLCanvasElement> {
  const { width, height } = element.getBoundingClientRect();
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap((sheet) => (sheet.href ? [] : [...sheet.cssRules]))
    .map((rule) => rule.cssText)
    .join('');
  const copy = element.cloneNode(true) as HTMLElement;
  Object.assign(copy.style, { margin: 0, direction: getComputedStyle(element).direction });
  copy.lang = document.documentElement.lang;
  copy.append(style);

  const size = `width="${width}" height="${height}"`;
  const markup = new XMLSerializer().serializeToString(copy).replace(NOT_XML, '\ufffd');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${markup}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = Math.round(width * devicePixelRatio);
  canvas.height = Math.round(height * devicePixelRatio);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}
