import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins"
import { cp } from "node:fs/promises"
import path from "node:path"

const FILE_NAME = "ic_notification.xml"

/** Adds the drawable that Android notifications name as their `smallIcon`. */
const withNotificationIcon: ConfigPlugin = config =>
  withDangerousMod(config, [
    "android",
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      await cp(
        path.join(projectRoot, "assets/android", FILE_NAME),
        path.join(platformProjectRoot, "app/src/main/res/drawable", FILE_NAME)
      )
      return modConfig
    },
  ])

export default withNotificationIcon
