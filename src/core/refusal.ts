/** Why a command was refused. The catalogue has a sentence for each. */
export type Refusal =
  | `${'empty' | 'long'}${'Name' | 'ListTitle' | 'TaskTitle'}`
  | 'tooManyTasks'
  | 'tooManyLists'
  | 'noWeekdays'
  | 'badRepeat'
  | 'badDate'
  | 'badSetting'
  | 'lastList'
  | 'listGone';
