import fs from "node:fs"
import path from "node:path"

// Stylesheets are not compiled under Jest, so colour variables are read from the source instead.
const stylesheet = fs.readFileSync(path.join(__dirname, "../../src/global.css"), "utf8")

function mockGetLightValue(variableName: string) {
  return new RegExp(`${variableName}: (#\\w+);`).exec(stylesheet)?.[1]
}

const mockValueCache = new WeakMap<string[], unknown[]>()

jest.mock("uniwind", () => ({
  ...jest.requireActual("uniwind"),
  useCSSVariable(variableNames: string[]) {
    if (!mockValueCache.has(variableNames))
      mockValueCache.set(variableNames, variableNames.map(mockGetLightValue))
    return mockValueCache.get(variableNames)
  },
}))
