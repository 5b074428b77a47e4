// Redraws the app's icons from assets/ball.svg: node scripts/drawIcons.mjs
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const ORANGE = '#DD3800';
const CLEAR = '#00000000';
const ball = readFileSync('assets/ball.svg');

await sharp(ball).flatten({ background: ORANGE }).toFile('assets/icon.png');
await sharp(ball).resize(48).flatten({ background: ORANGE }).toFile('assets/favicon.png');
await sharp(ball).resize(512).toFile('assets/splash.png');

// Android's masks keep only the middle of an adaptive icon.
await sharp(ball)
  .resize(724)
  .extend({ top: 150, right: 150, bottom: 150, left: 150, background: CLEAR })
  .toFile('assets/adaptive-icon.png');
