import Eraser from "lucide-react-native/icons/eraser"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useReducer, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type Svg from "react-native-svg"

import { usePictureTarget } from "@/components/pictures/pictureRequests"
import { exportPng } from "@/components/sketch/exportPng"
import { InkPicker } from "@/components/sketch/InkPicker"
import { SketchCanvas } from "@/components/sketch/SketchCanvas"
import { Button } from "@/components/ui/Button"
import { ErrorText } from "@/components/ui/ErrorText"
import { IconButton } from "@/components/ui/IconButton"
import { Screen } from "@/components/ui/Screen"
import { StackHeader } from "@/components/ui/StackHeader"
import { useToastClearance } from "@/components/ui/toast/toastClearance"
import { useUnsavedChangesGuard } from "@/components/ui/useUnsavedChangesGuard"
import { useServices } from "@/hooks/useServices"
import { assignOrRemove, storeSketch } from "@/lib/images/pictures"
import { EMPTY_DRAWING, reduceDrawing, type Ink } from "@/lib/sketch/drawing"

export function SketchScreen() {
  const { t } = useTranslation()
  const handleFooterLayout = useToastClearance()
  const services = useServices()
  const target = usePictureTarget("Sketch")
  const svgRef = useRef<Svg>(null)
  const [{ strokes, history }, dispatch] = useReducer(reduceDrawing, EMPTY_DRAWING)
  const [ink, setInk] = useState<Ink>("black")
  const [saveStatus, setSaveStatus] = useState<"idle" | "saving" | "failed">("idle")
  const isEmpty = strokes.length === 0
  const leaveScreen = useUnsavedChangesGuard(!isEmpty)

  async function saveSketch() {
    setSaveStatus("saving")
    try {
      const fileName = await storeSketch(services, await exportPng(svgRef.current))
      await assignOrRemove(services, target, fileName)
      services.haptics.play("success")
      leaveScreen()
    } catch (error) {
      console.warn("Failed to save the sketch", error)
      setSaveStatus("failed")
    }
  }

  return (
    <Screen>
      <StackHeader title={t("sketch.title")}>
        <IconButton
          icon={Undo2}
          label={t("common.undo")}
          disabled={history.length === 0}
          onPress={() => dispatch({ type: "undo" })}
        />
        <IconButton
          icon={Eraser}
          label={t("sketch.clear")}
          disabled={isEmpty}
          onPress={() => dispatch({ type: "clear" })}
        />
      </StackHeader>
      <View className="flex-1 gap-3 px-4">
        <SketchCanvas svgRef={svgRef} strokes={strokes} ink={ink} dispatch={dispatch} />
        <View className="gap-3 pb-4" onLayout={handleFooterLayout}>
          <InkPicker value={ink} onChange={setInk} />
          <ErrorText message={saveStatus === "failed" ? t("sketch.saveFailed") : null} />
          <Button
            variant="raised"
            label={t("common.done")}
            disabled={isEmpty}
            isLoading={saveStatus === "saving"}
            onPress={saveSketch}
          />
        </View>
      </View>
    </Screen>
  )
}
