import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import Brain from "lucide-react-native/icons/brain"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import Settings from "lucide-react-native/icons/settings"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { Platform, View, type ViewProps } from "react-native"

import { TabBarItem } from "@/components/ui/TabBarItem"
import { useToastClearance } from "@/components/ui/toast/toastClearance"
import { useDueCount } from "@/hooks/useDueCount"
import { useOverdueCount } from "@/hooks/useOverdueCount"

import type { TabParamList } from "./routes"

/** Only `accessibilityRole` can set the tab bar trait of iOS, and Android throws for that value. */
const ROLE_PROPS: ViewProps =
  Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" }

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation()
  const handleFooterLayout = useToastClearance()
  const dueCount = useDueCount()
  const overdueCount = useOverdueCount()

  function getItemProps(name: keyof TabParamList) {
    return {
      label: t(`tabs.${name}`),
      isSelected: state.routes[state.index]?.name === name,
      onPress() {
        // Emitting lets `useScrollToTop` react to a press on the selected tab.
        const target = state.routes.find(route => route.name === name)?.key
        navigation.emit({ type: "tabPress", target, canPreventDefault: true })
        navigation.navigate(name)
      },
    }
  }

  return (
    <View
      className="items-center border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View
        {...ROLE_PROPS}
        testID="tabBar"
        collapsable={false}
        className="w-full max-w-xl flex-row"
        onLayout={handleFooterLayout}
      >
        <TabBarItem icon={Users} {...getItemProps("People")} />
        <TabBarItem
          icon={Brain}
          badge={{ count: dueCount, hue: "blue", label: t("tabs.due", { count: dueCount }) }}
          {...getItemProps("Quiz")}
        />
        <TabBarItem
          icon={CalendarCheck}
          badge={{
            count: overdueCount,
            hue: "red",
            label: t("tabs.overdue", { count: overdueCount }),
          }}
          {...getItemProps("FollowUps")}
        />
        <TabBarItem icon={Settings} {...getItemProps("Settings")} />
      </View>
    </View>
  )
}
