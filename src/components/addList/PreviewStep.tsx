import { FlashList } from "@shopify/flash-list"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { CardSegment } from "@/components/ui/CardSegment"
import { openOverlay } from "@/components/ui/overlay/overlayStore"
import { ScreenFooter } from "@/components/ui/ScreenFooter"
import { StackHeader } from "@/components/ui/StackHeader"
import type { ListedPerson } from "@/lib/addList/parseNameList"
import type { ReviewedPerson } from "@/lib/addList/reviewNameList"

import { ListedPersonRow } from "./ListedPersonRow"
import { ListedPersonSheet } from "./ListedPersonSheet"

type PreviewStepProps = {
  people: ReviewedPerson[]
  isSaving: boolean
  onChange: (people: ListedPerson[]) => void
  onEditText: () => void
  onSave: () => void
}

export function PreviewStep({ people, isSaving, onChange, onEditText, onSave }: PreviewStepProps) {
  const { t } = useTranslation()
  const invalidCount = people.filter(person => person.error).length
  const duplicateCount = people.filter(person => person.duplicateOf).length
  const validCount = people.length - invalidCount

  const summaryLines = [
    duplicateCount > 0 && t("addList.duplicates", { count: duplicateCount }),
    invalidCount > 0 && t("addList.invalid", { count: invalidCount }),
  ].filter(Boolean)
  const removeDuplicates = {
    label: t("addList.removeDuplicates"),
    onPress: () => onChange(people.filter(person => !person.duplicateOf)),
  }

  function editPerson(target: ListedPerson) {
    const replacePerson = (edited: ListedPerson) =>
      onChange(people.map(person => (person === target ? edited : person)))
    openOverlay(<ListedPersonSheet person={target} onSave={replacePerson} />)
  }

  return (
    <>
      <StackHeader title={t("addList.title")} />
      <FlashList
        data={people}
        keyExtractor={person => String(person.lineNumber)}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
        ListHeaderComponent={
          summaryLines.length > 0 ? (
            <View className="pb-3">
              <Banner
                icon={TriangleAlert}
                hue="orange"
                message={summaryLines.join("\n")}
                action={duplicateCount > 0 ? removeDuplicates : undefined}
              />
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === people.length - 1}>
            <ListedPersonRow
              person={item}
              onEdit={() => editPerson(item)}
              onRemove={() => onChange(people.filter(person => person !== item))}
            />
          </CardSegment>
        )}
      />
      <ScreenFooter className="pb-2">
        <Button
          variant="raised"
          label={t("addList.save", { count: validCount })}
          disabled={validCount === 0}
          isLoading={isSaving}
          onPress={onSave}
        />
        <Button variant="plain" isCompact label={t("addList.editText")} onPress={onEditText} />
      </ScreenFooter>
    </>
  )
}
