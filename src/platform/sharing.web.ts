import type { Sharing } from '../engine/device';
import { pictureOf } from './picture.web';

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
    const href = (await pictureOf(view as unknown as HTMLElement)).toDataURL();
    const file = new File([await (await fetch(href)).blob()], PICTURE_NAME, { type: 'image/png' });
    if (await offer({ files: [file] })) return 'shared';
    Object.assign(document.createElement('a'), { href, download: PICTURE_NAME }).click();
    return 'downloaded';
  },
};
