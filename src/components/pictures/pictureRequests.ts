import { Keyboard } from "react-native"
import { create } from "zustand"

import type { PictureTarget } from "@/lib/images/pictures"
import { navigationRef } from "@/navigation/navigationRef"

type PictureScreenName = "Camera" | "Sketch"

/** Route params must be serializable, so each screen's target is handed over here. */
const useTargetStore = create<Partial<Record<PictureScreenName, PictureTarget>>>(() => ({}))

export function requestPicture(screenName: PictureScreenName, target: PictureTarget) {
  useTargetStore.setState({ [screenName]: target })
  Keyboard.dismiss()
  navigationRef.navigate(screenName)
}

export function usePictureTarget(screenName: PictureScreenName) {
  const target = useTargetStore(targets => targets[screenName])
  if (!target) throw new Error(`The ${screenName} screen must be opened with requestPicture`)
  return target
}
