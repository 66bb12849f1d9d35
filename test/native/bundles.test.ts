import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './expoCli';

const outputDirectory = mkdtempSync(join(tmpdir(), 'nowlane-export-'));

function readBundle(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const path = join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  return {
    code: readFileSync(path, 'utf8'),
    // Relative to the root of the repository.
    sources: sources.filter((source) => !source.includes('node_modules/')),
  };
}

beforeAll(() =>
  runExpo('cli', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    // The Hermes compiler has no build for Linux on Arm.
    '--no-bytecode',
    '--no-minify',
    `--output-dir=${outputDirectory}`,
  ]),
);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the production bundle for %s', (platform) => {
  let bundle;
  beforeAll(() => {
    bundle = readBundle(platform);
  });

  test('holds the production entry point and the services of its platform', () => {
    expect(bundle.sources).toEqual(
      expect.arrayContaining([
        '/mobile/index.ts',
        '/mobile/src/navigation/deferredScreens.ts',
        `/mobile/src/services/widgets/homeWidgets.${platform}.ts`,
        `/mobile/src/services/liveActivity/liveActivity.${platform}.ts`,
      ]),
    );
  });

  test('holds no development, test or browser module', () => {
    const excludedPattern =
      /^\/(dev|test|benchmarks|mobile\/jest|core\/src\/testing)\/|\.(test|web)\./;
    expect(bundle.sources.filter((source) => excludedPattern.test(source))).toEqual([]);
  });
});

test('the iOS widget layouts compile to strings that call no Babel helper', () => {
  const { code } = readBundle('ios');
  for (const name of ['TodayLayout', 'QuickAddLayout', 'TimerLayout']) {
    const [, layout] = new RegExp(`${name} = \`(function.*?})\`;$`, 'ms').exec(code);
    // The widget extension defines only the JSX helpers.
    expect(layout.match(/\b_(?!jsxs?\()\w+(?=[(.])/g)).toBeNull();
  }
});
