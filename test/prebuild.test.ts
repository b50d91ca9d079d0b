import { XcodeProject } from "@bacons/xcode"
import plist from "@expo/plist"
import { existsSync, readdirSync, rmSync } from "node:fs"

import { version } from "../package.json"
import {
  ANDROID_PERMISSIONS,
  IOS_BACKGROUND_MODES,
  IOS_USAGE_DESCRIPTION_KEYS,
} from "./prebuild/allowlists"
import {
  type Manifest,
  mergePermissions,
  parseManifest,
  readLibraryManifests,
} from "./prebuild/androidManifests"
import {
  copyProject,
  type LinkedModule,
  listExpoModules,
  type NativeProject,
} from "./prebuild/nativeProject"
import {
  getTarget,
  listBuildFileNames,
  listEmbeddedProducts,
  listMemberTargets,
} from "./prebuild/xcodeProject"

const PREBUILD_TIMEOUT_MS = 300_000
const LANGUAGES = ["en", "de", "es", "fr"]

let project: NativeProject
let linkedModules: Record<"android" | "apple", LinkedModule[]>
let appManifest: Manifest
let libraryManifests: Manifest[]
let infoPlist: Record<string, unknown>
let xcodeProject: XcodeProject

beforeAll(async () => {
  project = copyProject({
    GOOGLE_MAPS_IOS_API_KEY: "ios-maps-key",
    GOOGLE_MAPS_ANDROID_API_KEY: "android-maps-key",
  })
  project.runCommand("cli", ["prebuild", "--no-install"])
  linkedModules = {
    android: listExpoModules(project, "android"),
    apple: listExpoModules(project, "apple"),
  }
  appManifest = await parseManifest(project.readFile("android/app/src/main/AndroidManifest.xml"))
  libraryManifests = await readLibraryManifests(project, linkedModules.android)
  infoPlist = plist.parse(project.readFile("ios/Namepeg/Info.plist"))
  xcodeProject = XcodeProject.open(project.resolvePath("ios/Namepeg.xcodeproj/project.pbxproj"))
}, PREBUILD_TIMEOUT_MS)

afterAll(() => rmSync(project.rootDirectory, { recursive: true }))

describe("Android project", () => {
  it("requests exactly the allowlisted permissions after the manifest merge", () => {
    expect(mergePermissions(appManifest, libraryManifests)).toEqual(
      Object.keys(ANDROID_PERMISSIONS)
    )
  })

  // WorkManager and Notifee create these by reflection. Their own rules keep only the class, and
  // from Android Gradle Plugin 9 such a rule no longer keeps the default constructor.
  it.each(["androidx.room.RoomDatabase", "androidx.work.InputMerger"])(
    "keeps the constructor of each %s in a minified build",
    className => {
      expect(project.readFile("android/app/proguard-rules.pro")).toContain(
        `-keep class * extends ${className} { <init>(); }`
      )
    }
  )

  it("disables cloud backup", () => {
    expect(appManifest.application?.[0]?.$["android:allowBackup"]).toBe("false")
  })

  it("takes the Google Maps key from the environment", () => {
    expect(appManifest.application?.[0]?.["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "android-maps-key" },
    })
  })

  it("has the notification icon", () => {
    const iconPath = project.resolvePath("android/app/src/main/res/drawable/ic_notification.xml")
    expect(existsSync(iconPath)).toBe(true)
  })

  it("registers the launcher shortcut on the main activity", () => {
    expect(appManifest.application?.[0]?.activity?.[0]).toHaveProperty("meta-data.0.$", {
      "android:name": "android.app.shortcuts",
      "android:resource": "@xml/quick_capture_shortcuts",
    })
  })

  it("points the launcher shortcut at the application id", () => {
    const applicationId = /applicationId '(.+)'/.exec(project.readFile("android/app/build.gradle"))
    expect(
      project.readFile("modules/quick-capture/android/src/main/res/xml/quick_capture_shortcuts.xml")
    ).toContain(`android:targetPackage="${applicationId?.[1]}"`)
  })

  it.each([
    ["activity", "app.namepeg.quickcapture.CaptureLaunchActivity"],
    ["receiver", "app.namepeg.quickcapture.CaptureWidgetProvider"],
    ["service", "app.namepeg.quickcapture.CaptureTileService"],
    ["service", "app.namepeg.watchchannel.WatchListenerService"],
  ] as const)("declares the %s %s", (componentType, className) => {
    const classNames = libraryManifests
      .flatMap(manifest => manifest.application ?? [])
      .flatMap(application => (application[componentType] ?? []).map(({ $ }) => $["android:name"]))
    expect(classNames).toContain(className)
  })

  it("includes the Wear OS module", () => {
    expect(project.readFile("android/settings.gradle")).toContain("include ':wear'")
  })
})

describe("iOS app", () => {
  it("has exactly the allowlisted usage descriptions", () => {
    const keys = Object.keys(infoPlist).filter(key => key.includes("UsageDescription"))
    expect(keys.sort()).toEqual(IOS_USAGE_DESCRIPTION_KEYS)
  })

  it.each(IOS_USAGE_DESCRIPTION_KEYS)("replaces the library's default text for %s", key => {
    expect(infoPlist[key]).toMatch(/^Namepeg /)
  })

  it.each(LANGUAGES)("has every usage description in %s", language => {
    const strings = project.readFile(`ios/Namepeg/Supporting/${language}.lproj/InfoPlist.strings`)
    expect(strings.match(/NS\w+UsageDescription/g)?.sort()).toEqual(IOS_USAGE_DESCRIPTION_KEYS)
  })

  it("has exactly the allowlisted background modes", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(IOS_BACKGROUND_MODES)
  })

  it("has no entitlements, so neither iCloud nor push notifications", () => {
    expect(plist.parse(project.readFile("ios/Namepeg/Namepeg.entitlements"))).toEqual({})
  })

  it("excludes AsyncStorage from backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true)
  })

  it("registers the subscriber that excludes documents and SQLite from backup", () => {
    const subscribers = linkedModules.apple.flatMap(module => module.appDelegateSubscribers ?? [])
    expect(subscribers).toContain("BackupExclusionSubscriber")
  })

  it("declares no tracking and no collected data in the privacy manifest", () => {
    expect(plist.parse(project.readFile("ios/Namepeg/PrivacyInfo.xcprivacy"))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    })
  })

  it("takes the Google Maps key from the environment", () => {
    expect(project.readFile("ios/Namepeg/AppDelegate.swift")).toContain(
      'GMSServices.provideAPIKey("ios-maps-key")'
    )
  })

  it("writes a source map in a release build, so the bytecode has no debug information", () => {
    const configurations = getTarget(xcodeProject, "Namepeg").props.buildConfigurationList.props
    const release = configurations.buildConfigurations.find(({ props }) => props.name === "Release")
    expect(release?.props.buildSettings).toMatchObject({
      SOURCEMAP_FILE: "$(PROJECT_DIR)/main.jsbundle.map",
    })
  })

  it("derives the build number from the package version", () => {
    const digits = version.replace(/\.(\d+)/g, (_, part: string) => part.padStart(2, "0"))
    expect(infoPlist.CFBundleVersion).toBe(String(Number(digits)))
  })
})

describe("Xcode targets", () => {
  it.each([
    ["CaptureWidgetExtension.appex", "Namepeg"],
    ["NamepegWatch.app", "Namepeg"],
    ["NamepegComplication.appex", "NamepegWatch"],
  ])("embeds %s in %s", (product, targetName) => {
    expect(listEmbeddedProducts(getTarget(xcodeProject, targetName))).toContain(product)
  })

  it.each(["CaptureWidgetExtension", "NamepegWatch", "NamepegComplication"])(
    "gives %s the app's build number",
    targetName => {
      const target = getTarget(xcodeProject, targetName)
      const buildNumber = target.getDefaultBuildSetting("CURRENT_PROJECT_VERSION")
      expect(String(buildNumber)).toBe(infoPlist.CFBundleVersion)
    }
  )

  it.each(["_shared/CaptureIntent.swift", "_shared/Localizable.xcstrings"])(
    "builds %s in the widget extension and in the app",
    filePath => {
      const widgetTarget = getTarget(xcodeProject, "CaptureWidgetExtension")
      expect(existsSync(project.resolvePath(`targets/widget/${filePath}`))).toBe(true)
      expect(listMemberTargets(widgetTarget, filePath)).toEqual([
        "CaptureWidgetExtension",
        "Namepeg",
      ])
    }
  )

  it("builds the App Shortcut and its phrases in the app", () => {
    expect(listBuildFileNames(getTarget(xcodeProject, "Namepeg"))).toEqual(
      expect.arrayContaining(["CaptureShortcutsProvider.swift", "AppShortcuts.xcstrings"])
    )
  })
})

describe("local modules", () => {
  it.each([
    ["android", "android"],
    ["apple", "ios"],
  ] as const)("links each module that has %s sources", (platform, sourceDirectory) => {
    const expectedNames = readdirSync(project.resolvePath("modules")).filter(name =>
      existsSync(project.resolvePath(`modules/${name}/${sourceDirectory}`))
    )
    const linkedNames = linkedModules[platform].map(module => module.packageName)
    expect(expectedNames).toContain("billing")
    expect(linkedNames).toEqual(expect.arrayContaining(expectedNames))
  })
})
