/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
  type: "watch-widget",
  name: "NamepegComplication",
  displayName: "Namepeg",
  // An extension's identifier must start with that of the app that embeds it.
  bundleIdentifier: ".watchkitapp.complication",
  deploymentTarget: "10.0",
  colors: { $accent: "#a3bcff", $widgetBackground: "#2557e0" },
}
