import type { FakePermission } from "@test/fakes/FakePermission"

import { PanelChoice } from "./parts"

export function PermissionChoice({
  title,
  permission,
}: {
  title: string
  permission: FakePermission
}) {
  return (
    <PanelChoice
      title={title}
      options={{ "Not asked": "undetermined", Granted: "granted", Denied: "denied" } as const}
      getValue={() => permission.status}
      setValue={status => Object.assign(permission, { status })}
    />
  )
}
