import type { ButtonProps } from '../button/button.types';

interface Choice<Value> extends Pick<ButtonProps, 'label' | 'icon' | 'accent' | 'look'> {
  value: Value;
}

export interface Question<Value> {
  title: string;
  body?: string;
  choices: readonly Choice<Value>[];
  cancelLabel?: string;
}

export interface Dialogs {
  /** Null when the user backs out. Also serves as a long press's menu. */
  choose<const Value>(question: Question<Value>): Promise<Value | null>;
  confirm(
    question: Omit<Question<never>, 'choices'> & { confirmLabel: string; destructive?: boolean },
  ): Promise<boolean>;
  /** Backs out of the open question. */
  dismiss(): void;
}

export interface DialogProps {
  question: Question<unknown>;
  onAnswer(value: unknown): void;
}
