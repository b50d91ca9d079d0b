const ASSIGNABLE_HUES = ["blue", "orange", "purple", "pink", "teal", "green"] as const

export const HUES = [...ASSIGNABLE_HUES, "red"] as const

export type Hue = (typeof HUES)[number]

/** A stable hue for a person or folder. Never red, which marks overdue and destructive things. */
export function getHue(id: string): Hue {
  let hash = 0
  for (const character of id) hash = (hash * 31 + character.charCodeAt(0)) % 1_000_003
  return ASSIGNABLE_HUES[hash % ASSIGNABLE_HUES.length] ?? "blue"
}

/** Class names are written out in full because Tailwind finds them by scanning the source. */
export const HUE_CLASSES: Record<Hue, Record<"fill" | "shadow" | "surface" | "label", string>> = {
  blue: {
    fill: "bg-blue-fill",
    shadow: "bg-blue-shadow",
    surface: "bg-blue-surface",
    label: "text-blue-label",
  },
  orange: {
    fill: "bg-orange-fill",
    shadow: "bg-orange-shadow",
    surface: "bg-orange-surface",
    label: "text-orange-label",
  },
  purple: {
    fill: "bg-purple-fill",
    shadow: "bg-purple-shadow",
    surface: "bg-purple-surface",
    label: "text-purple-label",
  },
  pink: {
    fill: "bg-pink-fill",
    shadow: "bg-pink-shadow",
    surface: "bg-pink-surface",
    label: "text-pink-label",
  },
  teal: {
    fill: "bg-teal-fill",
    shadow: "bg-teal-shadow",
    surface: "bg-teal-surface",
    label: "text-teal-label",
  },
  green: {
    fill: "bg-green-fill",
    shadow: "bg-green-shadow",
    surface: "bg-green-surface",
    label: "text-green-label",
  },
  red: {
    fill: "bg-red-fill",
    shadow: "bg-red-shadow",
    surface: "bg-red-surface",
    label: "text-red-label",
  },
}
