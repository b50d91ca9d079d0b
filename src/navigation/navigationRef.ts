import { createNavigationContainerRef } from "@react-navigation/native"

import type { RootStackParamList } from "./routes"

/** For navigation from outside a component. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>()
