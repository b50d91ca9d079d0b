import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { QuizScope } from "@/lib/quiz/scope"

export type TabParamList = {
  People: undefined
  Quiz: undefined
  FollowUps: undefined
  Settings: undefined
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Person: { personId: string }
  EditPerson: { personId: string; focusedField?: "hook" | "note" | "birthdayDay" }
  QuizSession: { scope: QuizScope }
  Camera: undefined
  Sketch: undefined
  Picture: { personId: string; field: "photoUri" | "sketchUri" }
  Folder: { folderId: string }
  FolderManager: undefined
  Place: { placeKey: string }
  EditPlace: { personId: string }
  NearYou: undefined
  AddList: { folderId?: string } | undefined
  PhotoRound: { personIds: string[] }
  Upgrade: undefined
  Privacy: undefined
  Backup: undefined
  Restore: undefined
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootStackParamList {}
  }
}
