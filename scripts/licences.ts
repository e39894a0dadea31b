import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { exportPhoneBundles } from './phoneBundles';

interface Credit {
  name: string;
  version: string;
  copyright: string;
}

interface Licence {
  licence: string;
  text: string;
}

const PACKAGE_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE = /Copyright (\(c\)|©|\d).*/g;
const HEADING = /^.*?\n(?=Permission|Redistribution)/s;

/** The folder of each package that ships, as JavaScript or as native code, with one of its files. */
function shippedPackages(): Map<string, string> {
  const { dependencies } = JSON.parse(
    execSync('expo-modules-autolinking verify --json', { encoding: 'utf8' }),
  ) as { dependencies: { path: string }[] };
  const packages = new Map(dependencies.map((linked) => [linked.path, 'package.json']));

  for (const source of exportPhoneBundles().flatMap((bundle) => bundle.sources)) {
    const folder = PACKAGE_FOLDER.exec(source)?.[0];
    if (folder) packages.set(path.resolve(folder), path.resolve(source));
  }
  return packages;
}

/** What follows the copyright lines, unwrapped so that it flows on a narrow screen. */
function terms(notice: string): string {
  return notice
    .replace(HEADING, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackage(folder: string, source: string): Credit & Licence {
  const read = (file: string): string => readFileSync(path.resolve(folder, file), 'utf8');
  const { name, version, license } = JSON.parse(read('package.json')) as Record<
    'name' | 'version' | 'license',
    string
  >;

  // Some packages publish no licence file, and name their owner only at the top of their source.
  const licenceFile = readdirSync(folder).find((file) => /^licen[cs]e/i.test(file));
  const notice = read(licenceFile ?? source);
  const copyright = notice.match(COPYRIGHT_LINE)?.join('\n') ?? '';
  return { name, version, copyright, licence: license, text: licenceFile ? terms(notice) : '' };
}

function groupByTerms(packages: (Credit & Licence)[]): (Licence & { packages: Credit[] })[] {
  const groups = new Map<string, Licence & { packages: Credit[] }>();
  for (const { licence, text: ownText, ...credit } of packages) {
    const text = ownText || packages.find((other) => other.licence === licence && other.text)?.text;
    if (!text) throw new Error(`No package carries the ${licence} text that ${credit.name} needs.`);
    const group = groups.get(text) ?? { licence, text, packages: [] };
    group.packages.push(credit);
    groups.set(text, group);
  }
  return [...groups.values()];
}

const packages = [...shippedPackages()]
  .map(([folder, source]) => readPackage(folder, source))
  .sort((a, b) => a.name.localeCompare(b.name, 'en'));

writeFileSync(
  'src/constants/licences.json',
  `${JSON.stringify(groupByTerms(packages), null, 2)}\n`,
);
