const PIXELS = 280;

/** A square from the middle that is small enough to keep in the draft. There is none for HEIC outside Safari. */
export async function previewOf(file: File): Promise<string | undefined> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  const drawable = await new Promise((resolve) => {
    image.onload = () => resolve(true);
    image.onerror = () => resolve(false);
  });
  URL.revokeObjectURL(image.src);
  if (!drawable) return undefined;

  const side = Math.min(image.width, image.height);
  const canvas = Object.assign(document.createElement('canvas'), { width: PIXELS, height: PIXELS });
  const drawing = canvas.getContext('2d')!;
  // JPEG would turn what is transparent black.
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, PIXELS, PIXELS);
  drawing.drawImage(
    image,
    (image.width - side) / 2,
    (image.height - side) / 2,
    side,
    side,
    0,
    0,
    PIXELS,
    PIXELS,
  );
  return canvas.toDataURL('image/jpeg', 0.75);
}
