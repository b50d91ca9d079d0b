/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch",
  name: "NamepegWatch",
  displayName: "Namepeg",
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../assets/images/icon-watch.png",
  colors: { $accent: "#a3bcff" },
  frameworks: ["CoreLocation", "SwiftUI", "WatchConnectivity"],
}
