const { TestEnvironment } = require('jest-environment-node');

// Jest hands tests a copy of process.env, so only the environment can change the real time zone.
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = zone => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
