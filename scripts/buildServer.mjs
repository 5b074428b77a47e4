import { build } from 'esbuild';
import { copyFileSync } from 'node:fs';

await build({
  entryPoints: { tipoff: 'server/command.ts' },
  outdir: process.argv[2] ?? 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
});

copyFileSync('server/demo/sample-reel.mp4', 'dist/server/sample-reel.mp4');
