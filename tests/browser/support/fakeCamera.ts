import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { create } from 'qrcode';

const [WIDTH, HEIGHT, MODULE] = [640, 480, 8];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];
const VIDEO = join(__dirname, `../../../test-results/camera-${process.pid}.y4m`);

/** Chromium plays the file as its camera, and reads it afresh each time that the camera opens. */
export const FAKE_CAMERA_ARGS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO}`,
];

/** Holds a QR code of `text` in front of the camera. */
export function showToCamera(text: string) {
  const { modules } = create(text);
  const [left, top] = [WIDTH, HEIGHT].map((side) => (side - modules.size * MODULE) / 2);
  const light = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 0; y < modules.size * MODULE; y += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      const start = (top + y) * WIDTH + left + column * MODULE;
      if (modules.get(Math.floor(y / MODULE), column)) light.fill(BLACK, start, start + MODULE);
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(dirname(VIDEO), { recursive: true });
  writeFileSync(`${VIDEO}.next`, Buffer.concat([header, light, Buffer.alloc(light.length / 2, NO_COLOUR)]));
  renameSync(`${VIDEO}.next`, VIDEO);
}
