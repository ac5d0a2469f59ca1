export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
