import { createCanvas, loadImage } from '@napi-rs/canvas';

/** Every colour in a picture, as `#RRGGBB`. */
export async function colorsIn(picture) {
  const image = await loadImage(picture);
  const pen = createCanvas(image.width, image.height).getContext('2d');
  pen.drawImage(image, 0, 0);
  const pixels = Buffer.from(pen.getImageData(0, 0, image.width, image.height).data).toString('hex');
  return [...new Set(pixels.toUpperCase().match(/.{8}/g))].map((pixel) => `#${pixel.slice(0, 6)}`);
}
