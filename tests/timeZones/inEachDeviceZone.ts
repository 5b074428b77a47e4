declare function setDeviceTimeZone(zone: string | undefined): void;

const MINUTES_BEHIND_UTC_IN_JANUARY = [
  ['America/Phoenix', 420],
  ['America/New_York', 300],
  ['Pacific/Auckland', -780],
] as const;

/** Runs the tests once in each zone. The file must name `environment.js` as its `@jest-environment`. */
export function inEachDeviceZone(defineTests: () => void): void {
  describe.each(MINUTES_BEHIND_UTC_IN_JANUARY)('on a device in %s', (zone, minutesBehind) => {
    beforeAll(() => setDeviceTimeZone(zone));
    afterAll(() => setDeviceTimeZone(process.env.TZ));

    test('the zone has taken effect', () => {
      expect(new Date('2027-01-15T12:00Z').getTimezoneOffset()).toBe(minutesBehind);
    });

    defineTests();
  });
}
