/** One of the things that a control offers. */
export interface Option<Value> {
  value: Value
  label: string
  /** A second line, where the control has room for one. */
  detail?: string
}

/** The props of every control that picks one option. `label` names the control. */
export interface Choice<Value> {
  label: string
  options: readonly Option<Value>[]
  value: Value
  onChange(value: Value): void
}
