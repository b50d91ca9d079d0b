const { testEnvironment } = require("jest-expo/jest-preset")

const ReactNativeEnvironment = require(testEnvironment)

const DEFAULT_TIME_ZONE = "UTC"

function setProcessTimeZone(timeZone) {
  // Node treats an unknown TZ as UTC, whereas Intl throws a RangeError.
  Intl.DateTimeFormat("en", { timeZone })
  process.env.TZ = timeZone
}

/**
 * Starts each test in the zone of its file's `@timezone` docblock pragma, or in UTC.
 * A test cannot set TZ itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context)
    this.fileTimeZone = context.docblockPragmas.timezone ?? DEFAULT_TIME_ZONE
    this.global.setProcessTimeZone = setProcessTimeZone
    setProcessTimeZone(this.fileTimeZone)
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setProcessTimeZone(this.fileTimeZone)
  }
}
