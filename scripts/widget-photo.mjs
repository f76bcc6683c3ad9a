export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

/** Gives the widget on an open /widget page one size. It takes the window, less a margin of 16. */
export async function sizeWidget(page, { width, height }) {
  await page.addStyleTag({ content: '[role=heading] { display: none !important }' });
  await page.setViewportSize({ width: width + 32, height: height + 32 });
  await page.waitForFunction((wanted) => {
    const widget = globalThis.document.querySelector('[data-testid=widget]');
    return `${widget?.offsetWidth} ${widget?.offsetHeight}` === wanted;
  }, `${width} ${height}`);
}

/** Photographs the browser's widget at one size, on a clear ground. */
export async function photographWidget(page, size, path) {
  await page.goto('/widget');
  await sizeWidget(page, size);
  await page.addStyleTag({
    content: `body, body :not([data-testid=widget], [data-testid=widget] *) { background: none !important }
      :root { color-scheme: normal }`,
  });
  return page.getByTestId('widget').screenshot({ path, omitBackground: true });
}
