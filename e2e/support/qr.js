import jsQR from 'jsqr';
import sharp from 'sharp';

/** The text of the QR code in a picture, as a phone's camera would read it. */
export async function scan(picture) {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height).data;
}
