import type { DevServices } from "../createDevServices"
import { PanelChoice } from "./parts"
import { PermissionChoice } from "./PermissionChoice"

export function CueControls({ services }: { services: DevServices }) {
  const { speechRecognizer, camera, imageStore, languageModel, contactWriter } = services
  return (
    <>
      <PermissionChoice title="Microphone permission" permission={speechRecognizer.permission} />
      <PanelChoice
        title="On-device speech recognition"
        options={{ Available: true, Unavailable: false }}
        getValue={() => speechRecognizer.isOnDevice}
        setValue={isOnDevice => Object.assign(speechRecognizer, { isOnDevice })}
      />
      <PanelChoice
        title="What the microphone hears"
        options={{ Dana: "This is Dana.", Inés: "Her name is Inés Roldán", Nothing: "" }}
        getValue={() => speechRecognizer.transcript}
        setValue={transcript => Object.assign(speechRecognizer, { transcript })}
      />
      <PanelChoice
        title="Dictation"
        options={{ Works: "none", Fails: "transcription" }}
        getValue={() => speechRecognizer.failure}
        setValue={failure => Object.assign(speechRecognizer, { failure })}
      />
      <PermissionChoice title="Camera permission" permission={camera.permission} />
      <PanelChoice
        title="Camera"
        options={{ Works: "none", "Does not start": "start", "Shutter fails": "shutter" }}
        getValue={() => camera.failure}
        setValue={failure => Object.assign(camera, { failure })}
      />
      <PanelChoice
        title="Image storage"
        options={{ Free: false, Full: true }}
        getValue={() => imageStore.isFull}
        setValue={isFull => Object.assign(imageStore, { isFull })}
      />
      <PanelChoice
        title="Language model"
        options={{ Unavailable: false, "Canned answer": true }}
        getValue={() => languageModel.isInstalled}
        setValue={isInstalled => Object.assign(languageModel, { isInstalled })}
      />
      <PermissionChoice title="Contacts permission" permission={contactWriter.permission} />
      <PanelChoice
        title="Saving a contact"
        options={{ Works: false, Fails: true }}
        getValue={() => contactWriter.shouldFail}
        setValue={shouldFail => Object.assign(contactWriter, { shouldFail })}
      />
    </>
  )
}
