// Builds both release bundles with the commands that Gradle and Xcode use, and checks them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runInNewContext } from 'node:vm';
import { loadConfig, mergeConfig, runBuild } from 'metro';
import { checkBundleSize, checkBundleSources } from './bundle-rules.mts';
import { APP_DIRECTORY, BUILD_DIRECTORY, reportCheck, runReactNativeCli } from './project.mts';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = fileURLToPath(
  new URL(
    `hermesc/${HERMESC_DIRECTORY}/hermesc`,
    import.meta.resolve('hermes-compiler/package.json'),
  ),
);
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function buildBundle(platform: string): { sizeBytes: number; sources: string[] } {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': scriptPath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': outputDirectory,
  });
  execFileSync(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, scriptPath]);

  const sourceMap: IndexSourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sourceMap.sections.flatMap((section) => section.map.sources);
  return { sizeBytes: statSync(bytecodePath).size, sources };
}

/** Guards the tslib override: with the tslib that ECharts pins, its Metro bundle throws on load. */
async function checkEchartsLoads(): Promise<string[]> {
  const config = mergeConfig(await loadConfig({ cwd: APP_DIRECTORY }), {
    reporter: { update() {} },
    serializer: { getPolyfills: () => [], getModulesRunBeforeMainModule: () => [] },
  });
  const entry = 'scripts/echarts-entry.js';
  const { code } = await runBuild(config, { entry, platform: 'ios', minify: false });
  try {
    runInNewContext(code, { self: {} });
    return [];
  } catch (error) {
    return [String(error)];
  }
}

for (const platform of ['android', 'ios']) {
  const { sizeBytes, sources } = buildBundle(platform);
  reportCheck(
    `build/${platform}/index.hbc: ${(sizeBytes / 1e6).toFixed(2)} MB from ${sources.length} modules`,
    [...checkBundleSize(sizeBytes), ...checkBundleSources(sources)],
  );
}
reportCheck('ECharts loads from a Metro bundle', await checkEchartsLoads());
