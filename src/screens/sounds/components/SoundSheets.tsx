import { useState, type ReactElement } from 'react';
import type { Sound } from '../../../domain/sounds/types';
import { DeleteSoundSheet } from './DeleteSoundSheet';
import { RenameSoundSheet } from './RenameSoundSheet';

interface Props {
  sound: Sound;
  onDeleted: () => void;
}

/** One visit to an imported sound's actions. It opens when mounted. */
export function SoundSheets({ sound, onDeleted }: Props): ReactElement {
  const [step, setStep] = useState<'rename' | 'delete' | 'closed'>('rename');
  const close = (): void => setStep('closed');
  return (
    <>
      <RenameSoundSheet
        sound={sound}
        open={step === 'rename'}
        onClose={close}
        onDelete={() => setStep('delete')}
      />
      <DeleteSoundSheet
        sound={sound}
        open={step === 'delete'}
        onKeep={() => setStep('rename')}
        onDeleted={() => {
          close();
          onDeleted();
        }}
      />
    </>
  );
}
