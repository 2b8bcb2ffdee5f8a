import { writeFileSync } from 'node:fs';

import QRCode from 'qrcode';

const [WIDTH, HEIGHT] = [640, 480];

/** A y4m film of one grey frame. */
export function filmOf(brightness = Buffer.alloc(WIDTH * HEIGHT, 128)) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Runs in the page, which has the PNG decoder that Node lacks. */
async function brightnessOf({ png, width, height }) {
  const image = await createImageBitmap(new Blob([Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0))]));
  const frame = new OffscreenCanvas(width, height).getContext('2d');
  frame.fillStyle = 'white';
  frame.fillRect(0, 0, width, height);
  const scale = 0.8 * Math.min(width / image.width, height / image.height);
  frame.setTransform(scale, 0, 0, scale, width / 2, height / 2);
  frame.drawImage(image, -image.width / 2, -image.height / 2);
  const green = frame.getImageData(0, 0, width, height).data.filter((_, at) => at % 4 === 1);
  return btoa(Array.from(green, (value) => String.fromCharCode(value)).join(''));
}

/** Chromium reads the film again for each frame, so this also changes the picture of an open camera. */
export async function showToCamera(page, filmFile: string, shown: string | Buffer) {
  const png = typeof shown === 'string' ? await QRCode.toBuffer(shown, { scale: 8 }) : shown;
  const brightness = await page.evaluate(brightnessOf, {
    png: png.toString('base64'),
    width: WIDTH,
    height: HEIGHT,
  });
  writeFileSync(filmFile, filmOf(Buffer.from(brightness, 'base64')), { flag: 'r+' });
}
