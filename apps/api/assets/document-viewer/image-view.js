const MAX_ZOOM = 8;

/** Fits the image `content` in `viewport`. The browser applies its EXIF orientation. */
export async function showImage(content, viewport) {
  const image = new Image();
  image.alt = 'Document image';
  // `image.decode()` rejects very large photos that the element can still display.
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error('content cannot be decoded as an image'));
    image.src = URL.createObjectURL(new Blob([content]));
  });
  viewport.append(image);

  let zoom = 1;

  /** Keeps the point at the centre of `viewport` in position. */
  function setZoom(requestedZoom) {
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = viewport;
    const centerX = (scrollLeft + clientWidth / 2) / zoom;
    const centerY = (scrollTop + clientHeight / 2) / zoom;
    zoom = Math.min(Math.max(requestedZoom, 1), MAX_ZOOM);
    image.style.setProperty('--zoom', zoom);
    viewport.scrollTo(centerX * zoom - clientWidth / 2, centerY * zoom - clientHeight / 2);
  }

  return { multiplyZoom: (factor) => setZoom(zoom * factor), resetZoom: () => setZoom(1) };
}
