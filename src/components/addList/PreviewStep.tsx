import { FlashList } from "@shopify/flash-list"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Copy from "lucide-react-native/icons/copy"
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
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 20 }}
        ListHeaderComponent={
          invalidCount + duplicateCount > 0 ? (
            <View className="gap-2 pb-3">
              {invalidCount > 0 && (
                <Banner
                  icon={CircleAlert}
                  hue="red"
                  message={t("addList.invalid", { count: invalidCount })}
                />
              )}
              {duplicateCount > 0 && (
                <Banner
                  icon={Copy}
                  hue="orange"
                  message={t("addList.duplicates", { count: duplicateCount })}
                  action={removeDuplicates}
                />
              )}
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
