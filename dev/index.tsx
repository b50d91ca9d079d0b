import "./browserSetup"

import { registerRootComponent } from "expo"
import { Suspense, use } from "react"
import { View } from "react-native"

import { App } from "@/App"
import { registerBackgroundHandlers } from "@/lib/reminders/registerBackgroundHandlers"

import { createControls } from "./controls"
import { createDevServices } from "./createDevServices"
import { ControlPanel } from "./panel/ControlPanel"

const controlsPromise = createDevServices().then(services => {
  registerBackgroundHandlers(services)
  window.namepeg = createControls(services)
  return window.namepeg
})

// The browser tests use `window.namepeg` instead, and their screenshots show only the app.
const showsControlPanel = new URLSearchParams(location.search).get("controls") !== "hidden"

function Preview() {
  const controls = use(controlsPromise)
  return (
    <View className="flex-1">
      <App services={controls.services} />
      {showsControlPanel && <ControlPanel controls={controls} />}
    </View>
  )
}

registerRootComponent(function Root() {
  return (
    <Suspense>
      <Preview />
    </Suspense>
  )
})
