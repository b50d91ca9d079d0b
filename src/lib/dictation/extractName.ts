import { escapeRegExp } from "es-toolkit/string/escapeRegExp"

import type { Language } from "@/lib/i18n"

type Phrases = { greetings: string[]; leadIns: string[] }

// prettier-ignore
const PHRASES: Record<Language, Phrases> = {
  en: {
    greetings: ["hi", "hello", "hey", "okay", "ok", "um", "uh"],
    leadIns: [
      "this is", "that is", "that's", "it is", "it's", "here is", "here's", "I am", "I'm",
      "my name is", "my name's", "her name is", "her name's", "his name is", "his name's",
      "their name is", "their name's", "the name is", "the name's", "name is",
      "she's called", "he's called", "they're called", "call me", "I just met", "I met", "meet",
      "add",
    ],
  },
  de: {
    greetings: ["hallo", "hi", "guten Tag", "also", "äh", "ähm"],
    leadIns: [
      "das ist", "das hier ist", "dies ist", "hier ist", "ich bin", "ich heiße", "er heißt",
      "sie heißt", "ich heisse", "er heisst", "sie heisst", "mein Name ist", "sein Name ist",
      "ihr Name ist", "der Name ist",
    ],
  },
  es: {
    greetings: ["hola", "buenas", "buenos días", "pues"],
    leadIns: [
      "este es", "esta es", "éste es", "ésta es", "él es", "ella es", "es", "yo soy", "soy",
      "me llamo", "se llama", "mi nombre es", "su nombre es", "te presento a", "conocí a",
      "he conocido a", "acabo de conocer a",
    ],
  },
  fr: {
    greetings: ["bonjour", "bonsoir", "salut", "alors", "euh"],
    leadIns: [
      "c'est", "voici", "voilà", "je suis", "moi c'est", "je m'appelle", "il s'appelle",
      "elle s'appelle", "mon nom est", "son nom est", "je te présente", "je vous présente",
      "j'ai rencontré", "je viens de rencontrer",
    ],
  },
}

const OUTER_PUNCTUATION_PATTERN = /^[\s¡¿"“„«]+|[\s.,!?…"“”»。、！？]+$/g

/** Removes the longest of `phrases` that starts `text` as whole words. */
function removePrefix(text: string, phrases: string[]) {
  const alternatives = [...phrases]
    .sort((first, second) => second.length - first.length)
    .map(phrase => escapeRegExp(phrase).replaceAll("'", "['’]"))
  return text.replace(new RegExp(`^(?:${alternatives.join("|")})(?:[\\s,.:!]+|$)`, "i"), "")
}

/** Keeps the recognizer's capitals ("Jan van Dijk") unless it wrote none. */
function capitalizeName(name: string) {
  if (name !== name.toLowerCase()) return name
  return name.replace(/(^|[\s-])\p{Ll}/gu, wordStart => wordStart.toUpperCase())
}

/** "Hi, this is Dana." gives "Dana". Returns "" when `transcript` holds no name. */
export function extractName(transcript: string, language: Language) {
  const { greetings, leadIns } = PHRASES[language]
  const sentence = transcript.replace(/\s+/g, " ").replace(OUTER_PUNCTUATION_PATTERN, "")
  const name = removePrefix(removePrefix(sentence, greetings), leadIns)
  return capitalizeName(name.replace(OUTER_PUNCTUATION_PATTERN, ""))
}
