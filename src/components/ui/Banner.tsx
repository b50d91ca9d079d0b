import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { HUE_CLASSES, type Hue } from "@/lib/theme/hues"
import { mergeClasses } from "@/lib/theme/mergeClasses"

import { Icon, type IconComponent } from "./Icon"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

type BannerProps = {
  icon: IconComponent
  hue: Hue
  message: string
  action?: { label: string; onPress: () => void }
  dismissLabel?: string
  onDismiss?: () => void
}

/** A tinted notice. With an `action`, the whole notice is its button. */
export function Banner({ icon, hue, message, action, dismissLabel, onDismiss }: BannerProps) {
  const { t } = useTranslation()
  const contentClasses = mergeClasses(
    "min-h-11 flex-1 flex-row items-center gap-2.5 py-2.5 pl-3.5",
    !onDismiss && "pr-3.5"
  )
  const content = (
    <>
      <Icon icon={icon} color={`${hue}-label`} size={18} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
        <Text variant="secondary" className="max-w-full text-foreground">
          {message}
        </Text>
        {action && (
          <Text variant="label" className={mergeClasses("font-bold", HUE_CLASSES[hue].label)}>
            {action.label}
          </Text>
        )}
      </View>
    </>
  )

  return (
    <View
      className={mergeClasses("flex-row items-center rounded-control", HUE_CLASSES[hue].surface)}
    >
      {action ? (
        <Pressable
          role="button"
          aria-label={action.label}
          accessibilityHint={message}
          className={mergeClasses(contentClasses, "active:opacity-60")}
          onPress={() => void action.onPress()}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClasses}>{content}</View>
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          label={dismissLabel ?? t("common.dismiss")}
          color={`${hue}-label`}
          className="bg-transparent"
          onPress={onDismiss}
        />
      )}
    </View>
  )
}
