import { domToBlob } from 'modern-screenshot';

import { download } from './download';
import type { ShareImageOf } from './shareImage';

const IMAGE_WIDTH = 1080;

/** Desktop browsers often lack it. */
const sheet: Partial<Pick<Navigator, 'canShare'>> = navigator;

// Not view-shot: its html2canvas redraws the page by its own rules, at the screen's resolution,
// and waits on a timer. This lets the browser draw the card, SVG and all, at any size.
export const shareImageOf: ShareImageOf = async (view, fileStem) => {
    const element = view as unknown as HTMLElement;
    const image = await domToBlob(element, { scale: IMAGE_WIDTH / element.offsetWidth });
    const file = new File([image], `${fileStem}.png`, { type: 'image/png' });
    try {
        if (sheet.canShare?.({ files: [file] })) await navigator.share({ files: [file] });
        else download(file);
    } catch (error) {
        // A browser may refuse its sheet, as when drawing outlasted the tap's permission.
        const isCancelled = error instanceof DOMException && error.name === 'AbortError';
        if (!isCancelled) download(file);
    }
};
