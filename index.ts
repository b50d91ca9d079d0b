import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"
import { createDeviceServices } from "@/device"
import { registerBackgroundHandlers } from "@/lib/reminders/registerBackgroundHandlers"

const services = createDeviceServices()

// Outside React, because Android runs these handlers with no UI mounted.
registerBackgroundHandlers(services)

registerRootComponent(function Root() {
  return createElement(App, { services })
})
