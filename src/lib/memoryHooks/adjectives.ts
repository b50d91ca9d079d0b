import type { Language } from "@/lib/i18n"

/*
 * Every adjective is friendly, says nothing about appearance, and has one form for all genders.
 * A letter with too few of its own uses words with the same first sound. `other` serves names
 * that do not start with a Latin letter.
 */

type AdjectiveTable = Record<string, string> & { other: string }

const en: AdjectiveTable = {
  a: "Amazing Adventurous Amiable Astute",
  b: "Brilliant Brave Bright Breezy",
  c: "Curious Clever Creative Cheerful",
  d: "Daring Delightful Dynamic Dependable",
  e: "Energetic Eager Easygoing Eloquent",
  f: "Friendly Fearless Fantastic Funny",
  g: "Generous Genial Gracious Genuine",
  h: "Happy Helpful Heroic Hopeful",
  i: "Inventive Inspiring Intrepid Insightful",
  j: "Jolly Joyful Jovial Jaunty",
  k: "Kind Keen Knowledgeable Kindhearted",
  l: "Lively Legendary Loyal Lucky",
  m: "Merry Marvellous Mindful Magnificent",
  n: "Noble Nifty Neighbourly Notable",
  o: "Optimistic Original Outgoing Observant",
  p: "Playful Positive Plucky Perceptive",
  q: "Quick-witted Quotable Questing Quick-thinking",
  r: "Remarkable Resourceful Reliable Relaxed",
  s: "Sunny Spirited Sincere Splendid",
  t: "Terrific Thoughtful Talented Trusty",
  u: "Upbeat Unstoppable Unique Unflappable",
  v: "Vibrant Valiant Versatile Visionary",
  w: "Witty Wise Wonderful Welcoming",
  x: "Xenial Zesty Zippy Zestful",
  y: "Yea-saying Unique Unifying",
  z: "Zesty Zippy Zen Zestful",
  other: "Memorable Friendly Wonderful Cheerful Remarkable Brilliant",
}

const de: AdjectiveTable = {
  a: "Aufmerksam Achtsam Aktiv Aufgeweckt",
  b: "Brillant Begeistert Beherzt Besonnen",
  c: "Clever Charmant Cool Couragiert",
  d: "Dynamisch Diplomatisch Dankbar Denkwürdig",
  e: "Ehrlich Einfallsreich Entspannt Engagiert",
  f: "Fröhlich Freundlich Furchtlos Findig",
  g: "Genial Gelassen Großzügig Geistreich",
  h: "Herzlich Heiter Hilfsbereit Humorvoll",
  i: "Ideenreich Inspirierend Interessiert Innovativ",
  j: "Jubelnd Jovial Jauchzend",
  k: "Klug Kreativ Kühn Kompetent",
  l: "Lebhaft Lustig Loyal Lässig",
  m: "Mutig Munter Motiviert Meisterhaft",
  n: "Nett Nobel Nahbar Nervenstark",
  o: "Offen Optimistisch Originell Organisiert",
  p: "Pfiffig Positiv Patent Pünktlich",
  q: "Quirlig Quicklebendig Quietschvergnügt",
  r: "Redegewandt Ruhig Respektvoll Rührig",
  s: "Sonnig Sympathisch Souverän Schlau",
  t: "Talentiert Tapfer Tatkräftig Treu",
  u: "Umsichtig Unbeschwert Unterhaltsam Unerschrocken",
  v: "Vergnügt Vielseitig Verlässlich Visionär",
  w: "Witzig Warmherzig Weise Weltoffen",
  x: "Extraklasse Exzellent Experimentierfreudig",
  y: "Jubelnd Jovial Jauchzend",
  z: "Zuverlässig Zuversichtlich Zielstrebig Zugewandt",
  other: "Unvergesslich Freundlich Herzlich Fröhlich Großartig Genial",
}

const es: AdjectiveTable = {
  a: "Amable Alegre Audaz Admirable",
  b: "Brillante Bromista Benevolente",
  c: "Cordial Capaz Constante Cortés",
  d: "Dulce Diligente Detallista",
  e: "Entusiasta Excelente Elocuente Eficaz",
  f: "Feliz Fiel Fenomenal Formidable",
  g: "Genial Gentil Jovial",
  h: "Hábil Humilde Honorable",
  i: "Inteligente Increíble Inolvidable Idealista",
  j: "Jovial Genial Gentil",
  k: "Cordial Capaz Constante",
  l: "Leal Libre Loable",
  m: "Memorable Magistral Musical",
  n: "Noble Notable Natural",
  o: "Optimista Original Ocurrente",
  p: "Paciente Perspicaz Puntual Prudente",
  q: "Querible Cordial Capaz",
  r: "Responsable Resiliente Razonable",
  s: "Sociable Sonriente Sagaz Sensacional",
  t: "Tenaz Tolerante Triunfal",
  u: "Universal Ultraamable Ultracapaz",
  v: "Valiente Vivaz Vital Versátil",
  w: "Valiente Vivaz Vital",
  x: "Excelente Excepcional Exultante",
  y: "Inteligente Increíble Inolvidable",
  z: "Zen Sociable Sonriente",
  other: "Inolvidable Amable Genial Alegre Brillante Cordial",
}

const fr: AdjectiveTable = {
  a: "Aimable Admirable Agréable Altruiste",
  b: "Brave Bénéfique Bohème",
  c: "Calme Cool Capable Charismatique",
  d: "Dynamique Drôle Diplomate",
  e: "Enthousiaste Énergique Efficace Espiègle",
  f: "Formidable Fantastique Fidèle Fiable",
  g: "Grandiose Galactique Groovy",
  h: "Habile Honnête Héroïque Humble",
  i: "Intrépide Inoubliable Incroyable Infatigable",
  j: "Juste Jubilatoire Jazzy",
  k: "Calme Cool Charismatique",
  l: "Légendaire Lucide Libre Logique",
  m: "Mémorable Magique Modeste Méthodique",
  n: "Noble Notable Nature",
  o: "Optimiste Olympique Onirique",
  p: "Perspicace Paisible Poétique Pragmatique",
  q: "Calme Cool Capable",
  r: "Remarquable Responsable Raisonnable",
  s: "Sympathique Sincère Sage Sociable",
  t: "Tenace Tranquille Tonique",
  u: "Unique Ultrasympa Ultrafiable",
  v: "Volontaire Visionnaire Vivace",
  w: "Volontaire Visionnaire Vivace",
  x: "Extra Extraordinaire Exemplaire",
  y: "Intrépide Inoubliable Incroyable",
  z: "Zen Sympathique Sincère",
  other: "Inoubliable Formidable Sympathique Aimable Remarquable Dynamique",
}

const TABLES: Record<Language, AdjectiveTable> = { en, de, es, fr }

/** `letter` is in lower case, without accents. */
export function listAdjectives(language: Language, letter: string | undefined) {
  const table = TABLES[language]
  return (table[letter ?? "other"] ?? table.other).split(" ")
}
