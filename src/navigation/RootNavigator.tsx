import { DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useState } from "react"

import { OverlayHost } from "@/components/ui/overlay/OverlayHost"
import { useOverlayStore } from "@/components/ui/overlay/overlayStore"
import { useThemeColors } from "@/hooks/useThemeColors"
import { AddListScreen } from "@/screens/AddListScreen"
import { BackupScreen } from "@/screens/BackupScreen"
import { CameraScreen } from "@/screens/CameraScreen"
import { EditPersonScreen } from "@/screens/EditPersonScreen"
import { EditPlaceScreen } from "@/screens/EditPlaceScreen"
import { FolderScreen } from "@/screens/FolderScreen"
import { FolderManagerScreen } from "@/screens/FolderManagerScreen"
import { NearYouScreen } from "@/screens/NearYouScreen"
import { PersonScreen } from "@/screens/PersonScreen"
import { PhotoRoundScreen } from "@/screens/PhotoRoundScreen"
import { PictureScreen } from "@/screens/PictureScreen"
import { PlaceScreen } from "@/screens/PlaceScreen"
import { PrivacyScreen } from "@/screens/PrivacyScreen"
import { QuizSessionScreen } from "@/screens/QuizSessionScreen"
import { RestoreScreen } from "@/screens/RestoreScreen"
import { SketchScreen } from "@/screens/SketchScreen"
import { UpgradeScreen } from "@/screens/UpgradeScreen"

import { navigationRef } from "./navigationRef"
import type { RootStackParamList } from "./routes"
import { TabNavigator } from "./TabNavigator"
import { useRouteRequests } from "./useRouteRequests"

const Stack = createNativeStackNavigator<RootStackParamList>()

export function RootNavigator() {
  const { background, card } = useThemeColors()
  const [isReady, setIsReady] = useState(false)
  const overlays = useOverlayStore(state => state.overlays)

  useRouteRequests(isReady)

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {/* No screen is a native modal, which would be drawn above the lock gate. */}
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          // The iOS swipe would remove the screen together with its sheet and the text typed there.
          gestureEnabled: !overlays.some(overlay => overlay.routeKey === route.key),
        })}
        screenLayout={({ route, children }) => (
          <OverlayHost routeKey={route.key}>{children}</OverlayHost>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="EditPerson" component={EditPersonScreen} />
        <Stack.Screen name="QuizSession" component={QuizSessionScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Sketch" component={SketchScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Picture" component={PictureScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen name="FolderManager" component={FolderManagerScreen} />
        <Stack.Screen name="Place" component={PlaceScreen} />
        <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
        <Stack.Screen name="NearYou" component={NearYouScreen} />
        <Stack.Screen name="AddList" component={AddListScreen} />
        <Stack.Screen name="PhotoRound" component={PhotoRoundScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
