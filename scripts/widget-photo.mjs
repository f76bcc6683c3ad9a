export const WIDGET_SIZES = {
  small: { width: 158, height: 158 },
  medium: { width: 338, height: 158 },
  large: { width: 338, height: 354 },
};

/** Photographs the browser's widget at one size, on a clear ground. */
export async function photographWidget(page, { width, height }, path) {
  await page.goto('/widget');
  const widget = page.getByTestId('widget');
  await widget.waitFor();
  await page.addStyleTag({
    content: `h1 { display: none !important }
      body, body :not([data-testid=widget], [data-testid=widget] *) { background: none !important }
      :root { color-scheme: normal }`,
  });
  // The widget takes the window, less a margin of 16.
  await page.setViewportSize({ width: width + 32, height: height + 32 });
  await page.waitForTimeout(300);
  return widget.screenshot({ path, omitBackground: true });
}
