const LISBON = {
  accuracyM: 12,
  locality: "Lisbon",
  country: "Portugal",
  source: "geocoded",
} as const

export const SAMPLE_PLACES = {
  cafe: { ...LISBON, label: "Café Lark", lat: 38.7139, lng: -9.1394 },
  conference: { ...LISBON, label: "Lisbon Congress Centre", lat: 38.6996, lng: -9.1822 },
  street: { ...LISBON, label: "Rua das Flores", lat: 38.7089, lng: -9.1441 },
  gym: { ...LISBON, label: "Vertigo climbing wall", lat: 38.7393, lng: -9.1028 },
  porto: { ...LISBON, label: "Ribeira ferry pier", locality: "Porto", lat: 41.1405, lng: -8.6131 },
}
