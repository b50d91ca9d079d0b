import Image from "lucide-react-native/icons/image"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/ListRow"
import { listImageFileNames } from "@/lib/backup/imageFileNames"
import type { Person } from "@/lib/records/types"

/** How many people and pictures a backup holds. */
export function ContentRows({ people }: { people: Person[] }) {
  const { t, i18n } = useTranslation()
  return (
    <>
      <ListRow
        icon={Users}
        label={t("backup.contents.people")}
        value={people.length.toLocaleString(i18n.language)}
      />
      <ListRow
        icon={Image}
        hue="purple"
        label={t("backup.contents.pictures")}
        value={listImageFileNames(people).length.toLocaleString(i18n.language)}
      />
    </>
  )
}
