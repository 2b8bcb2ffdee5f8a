import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Dialog } from './dialog';
import type { DialogProps, Dialogs, Question } from './dialog.types';

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error('A dialog is asked for outside DialogHost.');
  return dialogs;
}

function createDialogs(show: (dialog: DialogProps | null) => void): Dialogs {
  let open: DialogProps | null = null;
  const dismiss = (): void => open?.onAnswer(null);

  const choose = <Value,>(question: Question<Value>): Promise<Value | null> =>
    new Promise((resolve) => {
      dismiss();
      open = {
        question,
        onAnswer(value) {
          open = null;
          show(null);
          resolve(value as Value | null);
        },
      };
      show(open);
    });

  return {
    choose,
    dismiss,
    async confirm({ confirmLabel: label, destructive, ...question }) {
      const accent = destructive ? 'red' : 'brand';
      return (await choose({ ...question, choices: [{ value: true, label, accent }] })) ?? false;
    },
  };
}

export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<DialogProps | null>(null);
  const [dialogs] = useState(() => createDialogs(setDialog));
  return (
    <DialogsContext value={dialogs}>
      {children}
      {dialog && <Dialog {...dialog} />}
    </DialogsContext>
  );
}
