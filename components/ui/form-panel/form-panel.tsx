import type { ReactNode } from 'react';

import { useKitWords } from '@/hooks/use-kit-words.hook';

import { Banner } from '../banner/banner';
import { ButtonPair } from '../button-pair/button-pair';
import { IconButton } from '../icon-button/icon-button';
import { SidePanel } from '../side-panel/side-panel';
import type { FormPanelProps } from './form-panel.types';

export function FormPanel({ onCancel, submit, error, ...page }: FormPanelProps): ReactNode {
  const words = useKitWords();
  return (
    <SidePanel
      {...page}
      actions={<IconButton icon="close" label={words.close} onPress={onCancel} />}
      footer={
        <>
          {!!error && <Banner fill="red" message={error} />}
          <ButtonPair secondary={{ label: words.cancel, onPress: onCancel }} primary={submit} />
        </>
      }
    />
  );
}
