import type {ReactNode} from 'react';

import type {PreviewPhone} from '../previewPhone';

export interface PanelProps {
  phone: PreviewPhone;
}

export function PanelSection({title, children}: {title: string; children: ReactNode}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
