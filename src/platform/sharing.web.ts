import type { Sharing } from '../engine/device';

const PICTURE_NAME = 'chores-recap.png';

/** False where this browser has no share sheet for the data, or will not open it now. */
async function offer(data: ShareData): Promise<boolean> {
  if (!navigator.share || navigator.canShare?.(data) === false) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export const sharing: Sharing = {
  async text(text) {
    if (await offer({ text })) return 'shared';
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
  async picture(view) {
    const { captureRef } = await import('react-native-view-shot');
    const href = await captureRef(view, { format: 'png', result: 'data-uri' });
    const file = new File([await (await fetch(href)).blob()], PICTURE_NAME, { type: 'image/png' });
    if (await offer({ files: [file] })) return 'shared';
    Object.assign(document.createElement('a'), { href, download: PICTURE_NAME }).click();
    return 'downloaded';
  },
};
