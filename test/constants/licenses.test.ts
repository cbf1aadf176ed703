import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { FONT_NOTICES, LIBRARY_NOTICES } from '../../src/constants/licenses';

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');

/** expo-router is published without a licence file. It is part of the expo repository. */
const LICENSE_PACKAGES: Record<string, string> = { 'expo-router': 'expo' };

const LIBRARIES = LIBRARY_NOTICES.flatMap(({ names, license, copyrights }) =>
  names.map((name) => ({ name, license, copyrights })),
);

function readPackageFile(packageName: string, fileNamePattern: RegExp): string {
  const directory = path.join(MODULES_DIRECTORY, packageName);
  const fileName = readdirSync(directory).find((name) => fileNamePattern.test(name));
  if (!fileName) throw new Error(`${packageName} has no file that matches ${fileNamePattern}`);
  return readFileSync(path.join(directory, fileName), 'utf8');
}

function listCopyrightLines(licenseText: string): string[] {
  return licenseText.match(/^Copyright .*\S/gm) ?? [];
}

it('lists exactly the dependencies of package.json', () => {
  expect(LIBRARIES.map(({ name }) => name).sort()).toEqual(Object.keys(dependencies).sort());
});

it.each(LIBRARIES)('names the licence that $name declares', ({ name, license }) => {
  const manifest = JSON.parse(readPackageFile(name, /^package\.json$/));

  expect(manifest.license.split(' AND ')).toContain(license.toUpperCase());
});

it.each(LIBRARIES)('quotes the copyright notices of $name', ({ name, copyrights }) => {
  const licenseText = readPackageFile(LICENSE_PACKAGES[name] ?? name, /^LICENSE(\.md)?$/);

  expect(copyrights).toEqual(listCopyrightLines(licenseText));
});

it.each(Object.keys(dependencies).filter((name) => name.startsWith('@expo-google-fonts/')))(
  'quotes the copyright notice of the font in %s',
  (name) => {
    const [expectedNotice] = listCopyrightLines(readPackageFile(name, /^LICENSE_FONT$/));

    expect(FONT_NOTICES.flatMap(({ copyrights }) => copyrights)).toContain(expectedNotice);
  },
);
