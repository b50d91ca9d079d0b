import { FakeNotifier } from "@dev/fakes/FakeNotifier"

import { FakeAppStateMonitor } from "./FakeAppStateMonitor"
import { FakeAuthenticator } from "./FakeAuthenticator"
import { FakeBackgroundTaskScheduler } from "./FakeBackgroundTaskScheduler"
import { FakeBilling } from "./FakeBilling"
import { FakeCameraProvider } from "./FakeCameraProvider"
import { FakeClock } from "./FakeClock"
import { FakeContactWriter } from "./FakeContactWriter"
import { FakeDatePicker } from "./FakeDatePicker"
import { FakeDocumentTransfer } from "./FakeDocumentTransfer"
import { FakeHaptics } from "./FakeHaptics"
import { FakeHost } from "./FakeHost"
import { FakeImageStore } from "./FakeImageStore"
import { FakeLanguageModel } from "./FakeLanguageModel"
import { FakeLinkSource } from "./FakeLinkSource"
import { FakeLocationProvider } from "./FakeLocationProvider"
import { FakeMapProvider } from "./FakeMapProvider"
import { FakeNativeEventQueue } from "./FakeNativeEventQueue"
import { FakeNetworkMonitor } from "./FakeNetworkMonitor"
import { FakePdfRenderer } from "./FakePdfRenderer"
import { FakePhotoSource } from "./FakePhotoSource"
import { FakePlaceLabeler } from "./FakePlaceLabeler"
import { FakeScreenProtector } from "./FakeScreenProtector"
import { FakeSpeechRecognizer } from "./FakeSpeechRecognizer"
import { FakeWatchChannel } from "./FakeWatchChannel"

/** Every service but storage, which differs between the browser and Node. */
export function createFakeServices() {
  const nativeEvents = new FakeNativeEventQueue()
  const clock = new FakeClock()
  return {
    clock,
    host: new FakeHost(),
    appState: new FakeAppStateMonitor(),
    links: new FakeLinkSource(),
    network: new FakeNetworkMonitor(),
    haptics: new FakeHaptics(),
    location: new FakeLocationProvider(),
    placeLabeler: new FakePlaceLabeler(),
    imageStore: new FakeImageStore(),
    nativeEvents,
    notifier: new FakeNotifier(clock, nativeEvents),
    backgroundTasks: new FakeBackgroundTaskScheduler(),
    billing: new FakeBilling(),
    authenticator: new FakeAuthenticator(),
    screenProtector: new FakeScreenProtector(),
    photoSource: new FakePhotoSource(),
    speechRecognizer: new FakeSpeechRecognizer(),
    languageModel: new FakeLanguageModel(),
    contactWriter: new FakeContactWriter(),
    documentTransfer: new FakeDocumentTransfer(),
    pdfRenderer: new FakePdfRenderer(),
    watchChannel: new FakeWatchChannel(clock, nativeEvents),
    maps: new FakeMapProvider(),
    camera: new FakeCameraProvider(),
    DatePicker: FakeDatePicker,
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>
