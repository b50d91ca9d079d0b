import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { IconButton } from "./IconButton"
import { TextField } from "./TextField"

type SearchFieldProps = {
  value: string
  placeholder: string
  onChangeText: (text: string) => void
  onFocus?: () => void
}

const MAX_QUERY_LENGTH = 200

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <TextField
      label={t("common.search")}
      isLabelHidden
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            label={t("common.clearSearch")}
            color="muted-foreground"
            className="bg-transparent"
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  )
}
