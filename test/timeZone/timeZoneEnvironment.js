const { TestEnvironment } = require('jest-environment-node');

/** A test sees a copy of `process.env`, so only its environment can change the zone that `Date` uses. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.initialTimeZone;
  }
};
