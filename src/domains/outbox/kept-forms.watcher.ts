import { keptFormSchema } from '@/contracts/stored-sync';

import type { AccountWatcher } from '../shared/watcher.types';
import { keepTyped } from './keep-typed';
import { formKept } from './kept-forms.slice';

export const watchKeptForms: AccountWatcher = (scope) =>
  keepTyped(scope, {
    name: 'forms',
    schema: keptFormSchema,
    restore: (forms) => forms.forEach((form) => scope.dispatch(formKept(form))),
    select: (state) => state.keptForms,
  });
