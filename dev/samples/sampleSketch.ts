const FACE_PATHS = [
  "M165 250 C160 350 205 420 256 420 C307 420 352 350 347 250",
  "M160 255 C125 150 190 92 256 95 C330 90 388 150 352 255 C345 210 332 185 316 168 C270 205 220 205 192 188 C175 205 165 230 160 255",
  "M182 272 a32 32 0 1 0 64 0 a32 32 0 1 0 -64 0 M266 272 a32 32 0 1 0 64 0 a32 32 0 1 0 -64 0 M246 268 h20",
  "M218 348 Q256 382 294 348",
]

export const SAMPLE_SKETCH = {
  fileName: "sample-sketch.png",
  drawBase64() {
    const canvas = Object.assign(document.createElement("canvas"), { width: 512, height: 512 })
    const context = canvas.getContext("2d")
    if (!context) throw new Error("The canvas has no 2D context")
    Object.assign(context, {
      fillStyle: "white",
      lineWidth: 9,
      lineCap: "round",
      lineJoin: "round",
    })
    context.fillRect(0, 0, canvas.width, canvas.height)
    for (const path of FACE_PATHS) context.stroke(new Path2D(path))
    return canvas.toDataURL("image/png").replace("data:image/png;base64,", "")
  },
}
