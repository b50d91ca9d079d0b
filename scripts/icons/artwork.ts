const BLUE = "#2557e0"
const ORANGE = "#c24a0c"
const TEAL = "#0a7a80"
const WHITE = "#ffffff"
const BLACK = "#000000"

type FieldColors = { fill: string; stroke: string }

const LIGHT_FIELD: FieldColors = { fill: WHITE, stroke: "#15151c" }
const DARK_FIELD: FieldColors = { fill: "#202028", stroke: "#f6f6f9" }

/** A handwritten "N" that trails off. */
const SIGNATURE_PATH = `M-262 262C-240 190-216 100-198 44C-176 120-150 210-122 258C-104 190-84 104-62 36
  M-30 240C0 236 14 164 40 164C68 164 44 244 78 244C110 244 116 164 144 164C172 164 150 244 184 244
  C214 244 240 222 266 196`

/** The heading and the name field, centred on the origin within 800 by 720 units. */
function drawBadgeContent(field: FieldColors): string {
  const heading = `
    <text y="-206" dx="7" font-size="200" font-weight="800" letter-spacing="14">HELLO</text>
    <text y="-96" font-size="92" font-weight="600">my name is</text>`
  const nameField = `<rect x="-400" y="-40" width="800" height="390" rx="96" />`
  const signature = `<path d="${SIGNATURE_PATH}" fill="none" stroke-width="38"
    stroke-linecap="round" stroke-linejoin="round" />`
  return `
    <g fill="${WHITE}" font-family="Figtree" text-anchor="middle">${heading}</g>
    <g fill="${field.fill}">${nameField}</g>
    <g stroke="${field.stroke}">${signature}</g>`
}

function drawBadge(color: string, field: FieldColors, transform: string): string {
  return `<g transform="${transform}">
    <rect x="-440" y="-430" width="880" height="820" rx="132" fill="${color}" />
    ${drawBadgeContent(field)}
  </g>`
}

function drawBackground(color: string): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" fill="${color}" />`
}

/** Android shows the central 61% of an adaptive icon, as a circle on some launchers. */
function drawAdaptiveContent(field: FieldColors): string {
  return `<g transform="scale(0.57)">${drawBadgeContent(field)}</g>`
}

/** watchOS clips an icon to a circle. */
function drawWatchIcon(): string {
  return `${drawBackground(BLUE)}<g transform="scale(0.85)">${drawBadgeContent(LIGHT_FIELD)}</g>`
}

/** Android reads only the alpha channel of a themed icon, so the signature is cut out. */
function drawMonochromeIcon(): string {
  return `
    <mask id="badge">${drawAdaptiveContent({ fill: WHITE, stroke: BLACK })}</mask>
    <g mask="url(#badge)">${drawBackground(BLACK)}</g>`
}

/** Fits the inscribed circle, to which Android 12 and later clip a splash image. */
function drawSplash(field: FieldColors): string {
  const blankField = { ...field, stroke: "none" }
  return [
    drawBadge(ORANGE, blankField, "translate(-190 -125) rotate(-12) scale(0.47)"),
    drawBadge(TEAL, blankField, "translate(190 -130) rotate(10) scale(0.47)"),
    drawBadge(BLUE, field, "translate(0 135) rotate(-2) scale(0.6)"),
  ].join("")
}

/** SVG content by file name, for the view box -512 -512 1024 1024. */
export const ARTWORK: Record<string, string> = {
  "icon.png": drawBackground(BLUE) + drawBadgeContent(LIGHT_FIELD),
  "icon-dark.png": drawBadge(BLUE, DARK_FIELD, "translate(0 18) scale(0.88)"),
  "icon-tinted.png": drawBackground(BLACK) + drawBadgeContent({ fill: WHITE, stroke: BLACK }),
  "icon-watch.png": drawWatchIcon(),
  "adaptive-icon.png": drawAdaptiveContent(LIGHT_FIELD),
  "adaptive-icon-monochrome.png": drawMonochromeIcon(),
  "splash.png": drawSplash(LIGHT_FIELD),
  "splash-dark.png": drawSplash(DARK_FIELD),
}
