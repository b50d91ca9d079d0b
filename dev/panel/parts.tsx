import { useReducer, type ReactNode } from "react"
import { Pressable, Text, View } from "react-native"

const TEXT_CLASSES = "font-sans text-[13px] text-background"

export function PanelText({ children }: { children: ReactNode }) {
  return <Text className={TEXT_CLASSES}>{children}</Text>
}

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text role="heading" className={`${TEXT_CLASSES} font-bold`}>
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>
    </View>
  )
}

type PanelButtonProps = { label: string; isSelected?: boolean; onPress: () => unknown }

export function PanelButton({ label, isSelected, onPress }: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      className={`rounded-lg px-2.5 py-1.5 active:opacity-60 ${isSelected ? "bg-blue-fill" : "bg-background/15"}`}
      onPress={() => onPress()}
    >
      <Text className={isSelected ? "font-sans text-[13px] text-on-fill" : TEXT_CLASSES}>
        {label}
      </Text>
    </Pressable>
  )
}

type PanelChoiceProps<Value> = {
  title: string
  /** Values by label. */
  options: Record<string, Value>
  getValue: () => Value
  setValue: (value: Value) => void
}

/** Chooses the value of a field of a fake. */
export function PanelChoice<Value>({
  title,
  options,
  getValue,
  setValue,
}: PanelChoiceProps<Value>) {
  "use no memo" // The fakes are mutable, so `getValue` must run on every render.
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)
  return (
    <PanelSection title={title}>
      {Object.entries(options).map(([label, value]) => (
        <PanelButton
          key={label}
          label={label}
          isSelected={value === getValue()}
          onPress={() => {
            setValue(value)
            forceRender()
          }}
        />
      ))}
    </PanelSection>
  )
}
