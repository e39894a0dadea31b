import lockfile from '../../package-lock.json';
import { dependencies } from '../../package.json';
import licences from '../../src/constants/licences.json';

// A config plugin runs while the native project is generated, and none of it ships.
const BUILD_ONLY = ['expo-build-properties'];

const credited = licences.flatMap(({ packages }) =>
  packages.map(({ name, version }) => `${name}@${version}`),
);

describe('the list that `npm run licences` writes', () => {
  it('credits every dependency that ships, at its installed version', () => {
    const missing = Object.keys(dependencies)
      .filter((name) => !BUILD_ONLY.includes(name))
      .map((name) => `${name}@${lockfile.packages[`node_modules/${name}`].version}`)
      .filter((id) => !credited.includes(id));
    expect(missing).toEqual([]);
  });

  it('credits nothing that has since been updated or removed', () => {
    const installed = Object.entries(lockfile.packages).map(
      ([folder, { version }]) => `${folder.split('node_modules/').pop()}@${version}`,
    );
    expect(credited.filter((id) => !installed.includes(id))).toEqual([]);
  });
});
