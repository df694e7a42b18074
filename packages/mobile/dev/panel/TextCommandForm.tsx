// A text field with the button that submits it.

import type { ReactElement } from 'react';

interface TextCommandFormProps {
  fieldLabel: string;
  buttonLabel: string;
  onSubmit(text: string): void;
}

export function TextCommandForm({
  fieldLabel,
  buttonLabel,
  onSubmit,
}: TextCommandFormProps): ReactElement {
  return (
    <form className="row" action={form => onSubmit(String(form.get('text')))}>
      <input
        type="search"
        name="text"
        required
        dir="auto"
        aria-label={fieldLabel}
        placeholder={fieldLabel}
      />
      <button>{buttonLabel}</button>
    </form>
  );
}
