import Mic from "lucide-react-native/icons/mic"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { IconButton } from "@/components/ui/IconButton"
import { RaisedSurface } from "@/components/ui/RaisedSurface"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { Text } from "@/components/ui/Text"

import { openCapture } from "./openCapture"

/** `folderId` is preselected in Capture. */
export function CaptureTile({ folderId }: { folderId?: string }) {
  const { t } = useTranslation()
  return (
    <ScreenFooter className="pt-0">
      <Pressable
        role="button"
        aria-label={t("capture.title")}
        onPress={() => openCapture({ folderId })}
      >
        {({ pressed }) => (
          <RaisedSurface
            hue="blue"
            isPressed={pressed}
            className="min-h-[66px] flex-row items-center gap-3 pl-5 pr-[70px]"
          >
            <Icon icon={Plus} color="on-fill" size={22} strokeWidth={2.6} />
            <Text
              variant="name"
              className="flex-1 text-[19px] leading-[24px] text-on-fill"
              maxFontSizeMultiplier={1.4}
            >
              {t("capture.title")}
            </Text>
          </RaisedSurface>
        )}
      </Pressable>
      <IconButton
        icon={Mic}
        label={t("capture.addByVoice")}
        color="on-fill"
        className="absolute right-[25px] top-[9px] size-12 bg-on-fill/20"
        onPress={() => openCapture({ folderId, startsListening: true })}
      />
    </ScreenFooter>
  )
}
