import { execSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const OUTPUT = 'dist/web';

execSync(`npx expo export --platform web --output-dir ${OUTPUT}`, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
});

// The QR reader would otherwise fetch this from a CDN.
const qrReader = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
copyFileSync(qrReader, join(OUTPUT, 'zxing_reader.wasm'));

// Compressed once here, so that the server only picks a file.
for (const name of readdirSync(OUTPUT, { recursive: true })) {
  if (!/\.(js|ttf|wasm)$/.test(name)) continue;
  const file = join(OUTPUT, name);
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  const params = { [constants.BROTLI_PARAM_QUALITY]: name.endsWith('.js') ? 11 : 9 };
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
}
