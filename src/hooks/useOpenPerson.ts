import { useNavigation } from "@react-navigation/native"
import { createContext, use } from "react"

/** Present where the person's detail is shown beside the list instead of on its own screen. */
export const DetailPaneContext = createContext<{
  personId: string
  showPerson: (personId: string) => void
} | null>(null)

export function useOpenPerson() {
  const detailPane = use(DetailPaneContext)
  const navigation = useNavigation()
  return (personId: string) => {
    if (detailPane) detailPane.showPerson(personId)
    else navigation.navigate("Person", { personId })
  }
}
