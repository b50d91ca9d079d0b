import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { Text } from "@/components/ui/Text"
import type { Person } from "@/lib/records/types"

const NOTE_FIELDS = ["note", "meetingContext"] as const

export function PersonNotes({ person }: { person: Person }) {
  const { t } = useTranslation()
  const filledFields = NOTE_FIELDS.filter(field => person[field])
  if (filledFields.length === 0) return null

  return (
    <Card className="gap-3 p-3.5">
      {filledFields.map(field => (
        <View key={field} className="gap-0.5">
          <Text variant="caption" className="font-semibold">
            {t(`fields.${field}`)}
          </Text>
          <Text selectable>{person[field]}</Text>
        </View>
      ))}
    </Card>
  )
}
