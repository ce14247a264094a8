/** Exports the iOS and Android bundles, and fails if either holds development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PLATFORMS = ['ios', 'android'];

/** Source maps list modules by their path from the project directory. */
const ENTRY_MODULE = '/index.ts';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|__tests__)\/|\/node_modules\/(sql\.js\/|@?tesseract)/;

function exportBundles(outputDirectory: string): void {
  const exportArguments = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundlePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.join(bundleDirectory, fileName));
  const modulePaths = bundlePaths.flatMap(
    (bundlePath): string[] => JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
  );

  // If the path format changed, the pattern would match nothing and the check would always pass.
  if (!modulePaths.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${forbiddenPaths.join('\n')}`);
  }

  const byteCount = bundlePaths.reduce((total, bundlePath) => total + statSync(bundlePath).size, 0);
  console.log(`${platform}: ${modulePaths.length} modules, ${(byteCount / 1e6).toFixed(1)} MB`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'ninekey-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
