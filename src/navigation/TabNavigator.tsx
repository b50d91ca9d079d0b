import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"

import { FollowUpsScreen } from "@/screens/FollowUpsScreen"
import { PeopleScreen } from "@/screens/PeopleScreen"
import { QuizScreen } from "@/screens/QuizScreen"
import { SettingsScreen } from "@/screens/SettingsScreen"

import type { TabParamList } from "./routes"
import { TabBar } from "./TabBar"

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Quiz" component={QuizScreen} />
      <Tab.Screen name="FollowUps" component={FollowUpsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
