import { indexRecords } from "@/lib/records/RecordReader"

import { selectFolders } from "./selectors"

test.each([
  ["ignoring case and accents", ["alps", "École", "Work"]],
  ["with numbers by value", ["Class 7", "Class 10"]],
])("sorts folders %s", (_description, expectedNames) => {
  const records = [...expectedNames]
    .reverse()
    .map(name => ({ id: name, name, createdAt: 0, updatedAt: 0 }))
  const folders = selectFolders({ folders: indexRecords("folders", records) })

  expect(folders.map(folder => folder.name)).toEqual(expectedNames)
})
