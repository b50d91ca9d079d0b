import type { Services } from "@/services"

import { createAppStateMonitor } from "./appStateMonitor"
import { createAuthenticator } from "./authenticator"
import { createBackgroundTaskScheduler } from "./backgroundTaskScheduler"
import { createBilling } from "./billing"
import { createCameraProvider } from "./cameraProvider"
import { createClock } from "./clock"
import { createContactWriter } from "./contactWriter"
import { createDatabase } from "./database"
import { createDocumentTransfer } from "./documentTransfer"
import { createHaptics } from "./haptics"
import { createHost } from "./host"
import { createImageStore } from "./imageStore"
import { createKeyValueStore } from "./keyValueStore"
import { createLanguageModel } from "./languageModel"
import { createLinkSource } from "./linkSource"
import { createLocationProvider } from "./locationProvider"
import { createMapProvider } from "./mapProvider"
import { createNativeEventQueue } from "./nativeEventQueue"
import { createNetworkMonitor } from "./networkMonitor"
import { createNotifier } from "./notifier"
import { createPdfRenderer } from "./pdfRenderer"
import { createPhotoSource } from "./photoSource"
import { createPlaceLabeler } from "./placeLabeler"
import { createScreenProtector } from "./screenProtector"
import { createSpeechRecognizer } from "./speechRecognizer"
import { createWatchChannel } from "./watchChannel"
import { DatePicker } from "./DatePicker"

export function createDeviceServices(): Services {
  return {
    clock: createClock(),
    database: createDatabase(),
    keyValueStore: createKeyValueStore(),
    host: createHost(),
    appState: createAppStateMonitor(),
    links: createLinkSource(),
    network: createNetworkMonitor(),
    haptics: createHaptics(),
    location: createLocationProvider(),
    placeLabeler: createPlaceLabeler(),
    imageStore: createImageStore(),
    nativeEvents: createNativeEventQueue(),
    notifier: createNotifier(),
    backgroundTasks: createBackgroundTaskScheduler(),
    billing: createBilling(),
    authenticator: createAuthenticator(),
    screenProtector: createScreenProtector(),
    photoSource: createPhotoSource(),
    speechRecognizer: createSpeechRecognizer(),
    languageModel: createLanguageModel(),
    contactWriter: createContactWriter(),
    documentTransfer: createDocumentTransfer(),
    pdfRenderer: createPdfRenderer(),
    watchChannel: createWatchChannel(),
    maps: createMapProvider(),
    camera: createCameraProvider(),
    DatePicker,
  }
}
