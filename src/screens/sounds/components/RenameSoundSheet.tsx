import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/common/TextField';
import { Sheet } from '../../../components/layout/Sheet';
import { MAX_SOUND_NAME_LENGTH } from '../../../domain/sounds/limits';
import { checkSoundName, type NameRefusal } from '../../../domain/sounds/names';
import type { Sound } from '../../../domain/sounds/types';
import { useDispatch } from '../../../hooks/useRuntime';
import { useShowToast } from '../../../hooks/useShowToast';

interface Props {
  sound: Sound;
  open: boolean;
  onClose: () => void;
  onDelete: () => void;
}

export function RenameSoundSheet({ sound, open, onClose, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [text, setText] = useState(sound.name);
  const [refusal, setRefusal] = useState<NameRefusal | null>(null);
  const rename = (name: string): void =>
    void dispatch({ type: 'sounds/rename', id: sound.id, name });

  function save(): void {
    const name = checkSoundName(text);
    if (!name.ok) return setRefusal(name.error.code);
    if (name.value !== sound.name) {
      rename(name.value);
      showToast({ message: t('sounds.editor.renamed'), onUndo: () => rename(sound.name) });
    }
    onClose();
  }

  // Dismissing the sheet keeps what was typed, and the toast takes it back.
  return (
    <Sheet
      open={open}
      title={t('sounds.editor.title')}
      onClose={text.trim() && !refusal ? save : onClose}
    >
      <TextField
        label={t('sounds.editor.name')}
        value={text}
        error={refusal && t(`sounds.editor.${refusal}`, { max: MAX_SOUND_NAME_LENGTH })}
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={(next) => {
          setText(next);
          setRefusal(null);
        }}
        onSubmitEditing={save}
      />
      <Actions>
        <Button label={t('sounds.editor.rename')} onPress={save} />
        <Button
          variant="dangerOutline"
          icon="trash-outline"
          label={t('sounds.editor.delete')}
          onPress={onDelete}
        />
      </Actions>
    </Sheet>
  );
}

const Actions = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;
