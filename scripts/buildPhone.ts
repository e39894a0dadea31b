import { exportPhoneBundles } from './phoneBundles';

// An allow-list, so that a change in how source maps spell paths fails the check.
const MAY_SHIP = /^(index\.ts$|app\.json$|app\/|src\/|node_modules\/|__prelude__$|\0)/;

for (const { platform, sources, bytesWithAssets } of exportPhoneBundles()) {
  const strays = sources.filter((source) => !MAY_SHIP.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds files that must not ship: ${strays.join(', ')}`);
  }
  const megabytes = (bytesWithAssets / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB with assets, and nothing from dev/ or test/`);
}
