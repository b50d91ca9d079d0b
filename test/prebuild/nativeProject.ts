import { execFileSync } from "node:child_process"
import { cpSync, mkdtempSync, readFileSync, symlinkSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"

const REPOSITORY_ROOT = path.resolve(__dirname, "../..")
const PREBUILD_INPUTS = [
  "app.config.ts",
  "app.json",
  "assets",
  "modules",
  "package.json",
  "plugins",
  "targets",
  "wear",
]

export type NativeProject = {
  rootDirectory: string
  resolvePath(relativePath: string): string
  readFile(relativePath: string): string
  /** Runs a command of an installed package in the project and returns its standard output. */
  runCommand(command: string, args: string[]): string
}

/** Copies the inputs of `expo prebuild` to a temporary directory, because it writes into targets/. */
export function copyProject(environment: Record<string, string>): NativeProject {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), "namepeg-prebuild-"))
  const resolvePath = (relativePath: string) => path.resolve(rootDirectory, relativePath)
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), resolvePath(input), { recursive: true })
  }
  symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), resolvePath("node_modules"), "junction")

  return {
    rootDirectory,
    resolvePath,
    readFile: relativePath => readFileSync(resolvePath(relativePath), "utf8"),
    runCommand: (command, args) =>
      execFileSync(process.execPath, [resolvePath(`node_modules/expo/bin/${command}`), ...args], {
        cwd: rootDirectory,
        env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
        encoding: "utf8",
        stdio: "pipe",
      }),
  }
}

export type LinkedModule = {
  packageName: string
  projects?: { sourceDir: string }[]
  appDelegateSubscribers?: string[]
}

export function listExpoModules(
  project: NativeProject,
  platform: "android" | "apple"
): LinkedModule[] {
  const output = project.runCommand("autolinking", ["resolve", "--platform", platform, "--json"])
  return (JSON.parse(output) as { modules: LinkedModule[] }).modules
}
