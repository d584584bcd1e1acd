import { listElements } from './dom';

/** Removes each image that fails to load, so that the stylesheet draws the placeholder in its empty box. */
export function bindPhotoFallback(): void {
  document.addEventListener(
    'error',
    ({ target }) => {
      if (target instanceof HTMLImageElement) target.remove();
    },
    { capture: true },
  );
  // An image that is not lazy can fail before this script runs.
  for (const image of listElements<HTMLImageElement>('img:not([loading])')) {
    if (image.complete && image.naturalWidth === 0) image.remove();
  }
}
