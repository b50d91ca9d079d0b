import {
  PBXCopyFilesBuildPhase,
  PBXFileSystemSynchronizedBuildFileExceptionSet,
  PBXNativeTarget,
  type XcodeProject,
} from "@bacons/xcode"

export function getTarget(xcodeProject: XcodeProject, name: string): PBXNativeTarget {
  const target = xcodeProject.rootObject.props.targets
    .filter(candidate => PBXNativeTarget.is(candidate))
    .find(candidate => candidate.props.name === name)
  if (!target) throw new Error(`The Xcode project has no target named "${name}"`)
  return target
}

export function listEmbeddedProducts(target: PBXNativeTarget): (string | undefined)[] {
  return target.props.buildPhases
    .filter(phase => PBXCopyFilesBuildPhase.is(phase))
    .flatMap(phase => phase.props.files.map(file => file.props.fileRef?.props.path))
}

/** Lists the files that the build phases of `target` reference individually. */
export function listBuildFileNames(target: PBXNativeTarget): (string | undefined)[] {
  return target.props.buildPhases.flatMap(phase =>
    phase.props.files.map(file => file.props.fileRef?.getDisplayName())
  )
}

/**
 * Lists the targets that build `filePath` from the synchronized directory of `owner`. A membership
 * exception removes the file from `owner` and adds it to any other target.
 */
export function listMemberTargets(owner: PBXNativeTarget, filePath: string): string[] {
  const exceptionTargets = (owner.props.fileSystemSynchronizedGroups ?? [])
    .flatMap(group => group.props.exceptions ?? [])
    .filter(exception => PBXFileSystemSynchronizedBuildFileExceptionSet.is(exception))
    .filter(exception => exception.props.membershipExceptions?.includes(filePath))
    .map(exception => exception.props.target.props.name)
  return exceptionTargets.includes(owner.props.name)
    ? exceptionTargets.filter(name => name !== owner.props.name)
    : [owner.props.name, ...exceptionTargets]
}
