import { useId, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import type { IconName } from '../../../src/screens/parts/icon.tsx';
import { Glyph } from '../glyph.tsx';
import styles from './controls.module.css';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  const id = useId();
  return (
    <section className={styles.section} aria-labelledby={id}>
      <h2 id={id}>{title}</h2>
      {children}
    </section>
  );
}

export function Hint({ children }: PropsWithChildren): ReactNode {
  return <p className={styles.hint}>{children}</p>;
}

type ActionProps = ComponentProps<'button'> & { icon: IconName; primary?: boolean };

export function Action({ icon, primary, children, ...button }: ActionProps): ReactNode {
  return (
    <button className={styles.action} data-primary={primary} {...button}>
      <Glyph name={icon} />
      <span>{children}</span>
    </button>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: [value: NoInfer<Value>, name: string][];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const id = useId();
  return (
    <div className={styles.row} role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className={styles.segments}>
        {options.map(([option, name]) => (
          <label key={name}>
            <input type="radio" name={id} checked={option === value} onChange={() => onChange(option)} />
            {name}
          </label>
        ))}
      </div>
    </div>
  );
}

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Toggle({ label, on, onChange }: ToggleProps): ReactNode {
  return (
    <label className={styles.toggle}>
      <input type="checkbox" checked={on} onChange={({ target }) => onChange(target.checked)} />
      {label}
    </label>
  );
}
