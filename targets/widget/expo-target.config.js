/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = config => ({
  type: "widget",
  name: "CaptureWidgetExtension",
  displayName: config.name,
  bundleIdentifier: ".widget",
  deploymentTarget: config.ios.deploymentTarget,
  colors: {
    $accent: "#2557e0",
    $widgetBackground: "#2557e0",
    nameField: { light: "#ffffff", dark: "#202028" },
    nameFieldLabel: { light: "#1c44b3", dark: "#a3bcff" },
  },
})
