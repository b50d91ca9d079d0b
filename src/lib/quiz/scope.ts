/** Which people a quiz asks about. */
export type QuizScope =
  | { type: "due" }
  | { type: "all" }
  | { type: "people"; personIds: string[] }
  | { type: "folder"; folderId: string }
  | { type: "place"; placeKey: string }
