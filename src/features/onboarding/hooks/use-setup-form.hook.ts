import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { reasonOf } from '@/contracts/failures';
import { manualSetupSchema, type ManualSetup, type SetupCode } from '@/contracts/setup-code';
import { setUpExtension } from '@/src/domains/account/setup.service';
import { useFailureWords } from '@/src/domains/shared/components/use-failure-words.hook';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export interface SetupForm extends Pick<UseFormReturn<ManualSetup>, 'control' | 'setFocus'> {
  busy: boolean;
  /** Why the last attempt failed, in words. */
  failure: string | null;
  /** Repeats an attempt that did not reach the server, where Submit cannot. */
  retry: (() => void) | undefined;
  submit(): void;
  submitCode(code: SetupCode): void;
  /** Runs one step at a time, as `busy`, and turns its rejection into `failure`. */
  attempt<Result>(step: () => Promise<Result>, retry?: () => void): Promise<Result | undefined>;
}

export function useSetupForm(known: Omit<ManualSetup, 'password'>, onDone?: () => void): SetupForm {
  const describe = useFailureWords(useText().onboarding.setup.failures);
  const dispatch = useAppDispatch();
  const { control, setFocus, handleSubmit, reset } = useForm<ManualSetup>({
    resolver: standardSchemaResolver(manualSetupSchema),
    defaultValues: { domain: known.domain, extension: known.extension, password: '' },
  });
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ message: string; retry: SetupForm['retry'] } | null>(null);
  const running = useRef(false);
  const codeToken = useRef<string | null>(null);

  const attempt: SetupForm['attempt'] = async (step, retry) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      return await step();
    } catch (error) {
      setFailure({ message: describe(error), retry: reasonOf(error) === 'unreachable' ? retry : undefined });
    } finally {
      running.current = false;
      setBusy(false);
    }
  };

  const submit = (): void =>
    void handleSubmit(({ password, ...address }) =>
      attempt(async () => {
        // A retry of a scanned code stays a token, which a lock on guesses does not touch.
        const proof = password === codeToken.current ? { token: password } : { password };
        await dispatch(setUpExtension({ ...address, proof }));
        onDone?.();
      }),
    )();

  return {
    control,
    setFocus,
    attempt,
    submit,
    busy,
    failure: failure?.message ?? null,
    retry: failure?.retry,
    submitCode({ domain, ext, token }) {
      codeToken.current = token;
      reset({ domain, extension: ext, password: token });
      submit();
    },
  };
}
