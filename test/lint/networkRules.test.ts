import { spawnSync } from 'node:child_process';

// Type-aware linting needs a path that exists; stdin replaces its contents. One rule set covers
// app/ and src/, and src/device/ overrides part of it.
const SOURCE_FILES = ['app/_layout.tsx', 'src/device/expo/clock.ts'];

const NETWORK_STATEMENTS = [
  "import { fetch as expoFetch } from 'expo/fetch';",
  "import { uploadAsync } from 'expo-file-system/legacy';",
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  'new EventSource(url);',
  'navigator.sendBeacon(url);',
  'File.downloadFileAsync(url, file);',
  'File.createDownloadTask(url, file);',
  'file.createUploadTask(url);',
];

/** Lints `statements`, one a line, as `filePath`. Returns those that the network ban rejects. */
function findRejectedStatements(filePath: string, statements: string[]): string[] {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--format=json',
      '--stdin',
      `--stdin-filename=${filePath}`,
    ],
    {
      input: statements.join('\n'),
      encoding: 'utf8',
      // In single-run mode typescript-eslint parses the file on disk instead of stdin.
      env: { ...process.env, TSESTREE_SINGLE_RUN: 'false' },
    },
  );
  const messages: { line: number; message: string }[] = JSON.parse(stdout)[0].messages;
  return statements.filter((_statement, index) =>
    messages.some(({ line, message }) => line === index + 1 && message.includes('the network')),
  );
}

test.each(SOURCE_FILES)('rejects every network API, and no local read, in %s', (filePath) => {
  const statements = [...NETWORK_STATEMENTS, 'file.bytes();'];

  expect(findRejectedStatements(filePath, statements)).toEqual(NETWORK_STATEMENTS);
});
