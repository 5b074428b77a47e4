import { build } from 'esbuild';

await build({
  entryPoints: { tipoff: 'server/command.ts' },
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
});
