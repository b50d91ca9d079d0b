import type { CameraFacing } from "@/services/cameraProvider"

const PALETTES = {
  back: { wall: "#cfe3dc", window: "#eaf4ef", skin: "#c98d66", hair: "#3b2620", shirt: "#e0a93b" },
  front: { wall: "#e6d9ef", window: "#f4edf8", skin: "#f0c3a2", hair: "#a5502b", shirt: "#35608f" },
}

/** A drawn head and shoulders, as a data URI: what the stand-in camera sees. */
export function drawSamplePortrait(facing: CameraFacing) {
  const { wall, window, skin, hair, shirt } = PALETTES[facing]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="${wall}"/>
    <rect x="196" y="24" width="120" height="150" rx="8" fill="${window}"/>
    <path d="M72 190C60 60 240 60 228 190c4 40 10 70-18 86H90c-28-16-22-46-18-86" fill="${hair}"/>
    <path d="M24 400c0-84 56-112 126-112s126 28 126 112" fill="${shirt}"/>
    <path d="M126 240h48v52c-10 24-38 24-48 0" fill="${skin}"/>
    <ellipse cx="150" cy="190" rx="58" ry="70" fill="${skin}"/>
    <path d="M88 180c-6-90 130-90 124 0-18-10-34-26-42-42-18 20-50 36-82 42" fill="${hair}"/>
    <circle cx="128" cy="196" r="5" fill="${hair}"/><circle cx="172" cy="196" r="5" fill="${hair}"/>
    <path d="M130 224q20 20 40 0" fill="none" stroke="${hair}" stroke-width="4" stroke-linecap="round"/>
  </svg>`
  return `data:image/svg+xml;base64,${btoa(svg)}`
}
