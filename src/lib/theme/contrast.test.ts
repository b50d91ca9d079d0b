import fs from "node:fs"
import path from "node:path"

import { getHue, HUES } from "./hues"

const stylesheet = fs.readFileSync(path.join(__dirname, "../../global.css"), "utf8")

/** A token that differs between the themes is declared twice, light first. */
function getColor(token, theme) {
  const values = [...stylesheet.matchAll(new RegExp(`--color-${token}: #(\\w{6})`, "g"))]
  return values.at(theme === "light" ? 0 : -1)[1]
}

function getLuminance(hex) {
  const [red, green, blue] = hex.match(/../g).map(digits => {
    const channel = parseInt(digits, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const TEXT_PAIRS = [
  ...["background", "card", "muted"].flatMap(surface => [
    ["foreground", surface],
    ["muted-foreground", surface],
  ]),
  ...HUES.flatMap(hue => [
    ["on-fill", `${hue}-fill`],
    ["foreground", `${hue}-surface`],
    ...["background", "card", `${hue}-surface`].map(surface => [`${hue}-label`, surface]),
  ]),
]

test.each(["light", "dark"])("every text colour has a contrast of 4.5 in the %s theme", theme => {
  const failingPairs = TEXT_PAIRS.filter(tokens => {
    const luminances = tokens.map(token => getLuminance(getColor(token, theme)) + 0.05)
    return Math.max(...luminances) / Math.min(...luminances) < 4.5
  })

  expect(failingPairs).toEqual([])
})

test("ids spread over every hue but red", () => {
  const hues = new Set(Array.from({ length: 100 }, (_, index) => getHue(`person-${index}`)))

  expect(hues).toEqual(new Set(HUES.filter(hue => hue !== "red")))
})
