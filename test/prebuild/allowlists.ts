/** Each permission of the Android app, with the feature that needs it. */
export const ANDROID_PERMISSIONS = {
  "android.permission.ACCESS_COARSE_LOCATION": "The meeting place",
  "android.permission.ACCESS_FINE_LOCATION": "The meeting place",
  "android.permission.ACCESS_NETWORK_STATE": "Geocoding after a reconnect",
  "android.permission.CAMERA": "A person's photo",
  "android.permission.DETECT_SCREEN_CAPTURE": "expo-screen-capture throws at start without it",
  "android.permission.INTERNET": "Map tiles",
  "android.permission.MODIFY_AUDIO_SETTINGS": "Dictation",
  "android.permission.POST_NOTIFICATIONS": "Reminders",
  "android.permission.READ_CONTACTS": "expo-contacts requests it together with WRITE_CONTACTS",
  "android.permission.RECEIVE_BOOT_COMPLETED": "Reminders after a restart",
  "android.permission.RECORD_AUDIO": "Dictation",
  "android.permission.SCHEDULE_EXACT_ALARM": "Follow-ups at their exact time",
  "android.permission.USE_BIOMETRIC": "The app lock",
  "android.permission.USE_FINGERPRINT": "The app lock below Android 9",
  "android.permission.VIBRATE": "Haptics and reminders",
  "android.permission.WAKE_LOCK": "Reminders and notification actions",
  "android.permission.WRITE_CONTACTS": "Save to contacts",
  "com.android.vending.BILLING": "The purchase",
}

export const IOS_USAGE_DESCRIPTION_KEYS = [
  "NSCameraUsageDescription",
  "NSContactsUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "NSSpeechRecognitionUsageDescription",
]

/** expo-task-manager adds "fetch", and expo-background-task adds "processing". */
export const IOS_BACKGROUND_MODES = ["fetch", "processing"]
