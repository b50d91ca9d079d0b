export function countCodePoints(text: string) {
  return Array.from(text).length
}

export function truncateCodePoints(text: string, maxLength: number) {
  return Array.from(text).slice(0, maxLength).join("")
}

/** True when `text` has only whitespace, control and format characters. */
export function isBlank(text: string) {
  return /^[\s\p{Cc}\p{Cf}]*$/u.test(text)
}

/** The first letter or digit with its combining marks, or the first code point if there is none. */
export function getInitial(name: string) {
  const initial = /[\p{L}\p{N}]\p{M}*/u.exec(name)?.[0] ?? truncateCodePoints(name, 1)
  return initial.toUpperCase()
}
