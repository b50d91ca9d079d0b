import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { openCapture } from "@/components/capture/openCapture"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { NameBadge } from "@/components/ui/NameBadge"
import { ShrinkablePicture } from "@/components/ui/ShrinkablePicture"
import { Text } from "@/components/ui/Text"

export function NoPeople() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  const picture = (
    <ShrinkablePicture height={228}>
      {/* A shortcut for touch only: the capture tile is the accessible control. */}
      <Pressable
        role="none"
        tabIndex={-1}
        className="h-52 w-72 items-center justify-end"
        onPress={() => openCapture()}
      >
        <NameBadge
          hue="orange"
          className="absolute left-0 top-3 w-40 -rotate-12"
          contentClassName="h-16"
        />
        <NameBadge
          hue="teal"
          className="absolute right-0 top-1 w-40 rotate-9"
          contentClassName="h-16"
        />
        <NameBadge
          className="w-52 -rotate-2 shadow-xl"
          contentClassName="h-[88px] items-center justify-center"
        >
          <Text className="text-[44px] font-extrabold leading-[52px]" allowFontScaling={false}>
            ?
          </Text>
        </NameBadge>
      </Pressable>
    </ShrinkablePicture>
  )

  return (
    <EmptyState
      picture={picture}
      title={t("people.empty.title")}
      message={t("people.empty.message")}
    >
      <Button
        variant="plain"
        isCompact
        label={t("people.empty.restore")}
        onPress={() => navigation.navigate("Restore")}
      />
    </EmptyState>
  )
}
