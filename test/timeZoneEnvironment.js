const { TestEnvironment } = require('jest-environment-node');

// A test's own process.env is a copy, so only its environment can change the real time zone.
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
