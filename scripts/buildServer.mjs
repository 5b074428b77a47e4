import { build } from 'esbuild';
import { copyFileSync } from 'node:fs';

const outdir = process.argv[2] ?? 'dist/server';

await build({
  entryPoints: { tipoff: 'server/command.ts' },
  outdir,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
});

copyFileSync('server/demo/sample-reel.mp4', `${outdir}/sample-reel.mp4`);
