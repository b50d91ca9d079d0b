import { FakeCameraProvider } from "@test/fakes/FakeCameraProvider"
import { FakeLanguageModel } from "@test/fakes/FakeLanguageModel"
import { FakePhotoSource } from "@test/fakes/FakePhotoSource"

import { drawSamplePortrait } from "../samples/samplePortrait"
import { BrowserImageStore } from "./BrowserImageStore"

/** Opens the browser's file dialog. Resolves to an object URL, or to null for a cancellation. */
function chooseImageFile() {
  return new Promise<string | null>(resolve => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
    })
    input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null)
    input.oncancel = () => resolve(null)
    input.click()
  })
}

function writeSampleNickname(prompt: string) {
  const { name }: { name: string } = JSON.parse(prompt)
  return `${name.split(" ")[0]}, the Local Legend`
}

export async function createBrowserCueServices() {
  return {
    imageStore: await BrowserImageStore.open(),
    camera: Object.assign(new FakeCameraProvider(), { getFrame: drawSamplePortrait }),
    photoSource: Object.assign(new FakePhotoSource(), { choosePhoto: chooseImageFile }),
    languageModel: Object.assign(new FakeLanguageModel(), { respond: writeSampleNickname }),
  }
}
