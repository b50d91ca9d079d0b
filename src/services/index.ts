import type { ComponentType } from "react"

import type { AppStateMonitor } from "./appStateMonitor"
import type { Authenticator } from "./authenticator"
import type { BackgroundTaskScheduler } from "./backgroundTaskScheduler"
import type { Billing } from "./billing"
import type { CameraProvider } from "./cameraProvider"
import type { Clock } from "./clock"
import type { ContactWriter } from "./contactWriter"
import type { Database } from "./database"
import type { DatePickerProps } from "./datePicker"
import type { DocumentTransfer } from "./documentTransfer"
import type { Haptics } from "./haptics"
import type { Host } from "./host"
import type { ImageStore } from "./imageStore"
import type { KeyValueStore } from "./keyValueStore"
import type { LanguageModel } from "./languageModel"
import type { LinkSource } from "./linkSource"
import type { LocationProvider } from "./locationProvider"
import type { MapProvider } from "./mapProvider"
import type { NativeEventQueue } from "./nativeEventQueue"
import type { NetworkMonitor } from "./networkMonitor"
import type { Notifier } from "./notifier"
import type { PdfRenderer } from "./pdfRenderer"
import type { PhotoSource } from "./photoSource"
import type { PlaceLabeler } from "./placeLabeler"
import type { ScreenProtector } from "./screenProtector"
import type { SpeechRecognizer } from "./speechRecognizer"
import type { WatchChannel } from "./watchChannel"

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export type Services = {
  clock: Clock
  database: Database
  keyValueStore: KeyValueStore
  host: Host
  appState: AppStateMonitor
  links: LinkSource
  network: NetworkMonitor
  haptics: Haptics
  location: LocationProvider
  placeLabeler: PlaceLabeler
  imageStore: ImageStore
  nativeEvents: NativeEventQueue
  notifier: Notifier
  backgroundTasks: BackgroundTaskScheduler
  billing: Billing
  authenticator: Authenticator
  screenProtector: ScreenProtector
  photoSource: PhotoSource
  speechRecognizer: SpeechRecognizer
  languageModel: LanguageModel
  contactWriter: ContactWriter
  documentTransfer: DocumentTransfer
  pdfRenderer: PdfRenderer
  watchChannel: WatchChannel
  maps: MapProvider
  camera: CameraProvider
  DatePicker: ComponentType<DatePickerProps>
}
