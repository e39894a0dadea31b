const { TestEnvironment } = require('jest-environment-node');

/**
 * Exposes `setProcessTimeZone` to tests. Jest gives a test a copy of `process.env`, so assigning
 * `TZ` there has no effect on `Date`.
 */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
