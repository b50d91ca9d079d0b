import type { Translation } from "../../translation"
import * as addList from "./addList"
import * as backup from "./backup"
import * as browse from "./browse"
import * as common from "./common"
import * as cues from "./cues"
import * as encounters from "./encounters"
import * as people from "./people"
import * as quiz from "./quiz"
import * as reminders from "./reminders"
import * as settings from "./settings"
import * as validation from "./validation"

export const fr: Translation<"many"> = {
  ...addList,
  ...backup,
  ...browse,
  ...common,
  ...cues,
  ...encounters,
  ...people,
  ...quiz,
  ...reminders,
  ...settings,
  ...validation,
}
