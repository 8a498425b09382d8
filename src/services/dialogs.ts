export type Choice<Value> = { value: Value; label: string; isDestructive?: boolean };

export type MenuItem<Value> = Choice<Value> & { isSelected?: boolean };

type DialogText = { title: string; message?: string; cancelLabel: string };

export type ConfirmOptions = DialogText & { confirmLabel: string; isDestructive?: boolean };

/** An Android alert has three buttons at most, and Cancel is one of them. */
export type ChooseOptions<Value> = DialogText & {
  choices: readonly [Choice<Value>] | readonly [Choice<Value>, Choice<Value>];
};

export type MenuOptions<Value> = { title?: string; items: readonly MenuItem<Value>[]; cancelLabel: string };

/** Each one appears above any modal screen. */
export type Dialogs = {
  /** Resolves to false when the user cancels. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to the chosen `value`, or null when the user cancels. */
  choose<const Value>(options: ChooseOptions<Value>): Promise<Value | null>;
  /** Resolves to the chosen `value`, or null when the user cancels. */
  showMenu<const Value>(options: MenuOptions<Value>): Promise<Value | null>;
};
