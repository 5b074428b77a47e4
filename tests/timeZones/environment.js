const { TestEnvironment } = require('jest-environment-node');

// A test sees only a copy of process.env, so the real one is changed from out here.
function setDeviceTimeZone(zone) {
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = setDeviceTimeZone;
  }
};
