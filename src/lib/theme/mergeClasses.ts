import { clsx, type ClassValue } from "clsx"
import { extendTailwindMerge } from "tailwind-merge"

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { radius: ["control", "card", "sheet"] } },
})

/** Joins class names. Of two that set the same property, the later one wins. */
export function mergeClasses(...classNames: ClassValue[]) {
  return mergeTailwindClasses(clsx(classNames))
}
