import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { Text } from '../../../components/common/Text';
import { MAX_SOUND_MEGABYTES, MAX_SOUND_MINUTES } from '../../../domain/sounds/limits';
import type { Sound } from '../../../domain/sounds/types';
import { useSoundImport } from '../hooks/useSoundImport';

interface Props {
  onStart: () => void;
  onImported: (sound: Sound) => void;
  onRefusalShown: () => void;
}

const LIMITS = { megabytes: MAX_SOUND_MEGABYTES, minutes: MAX_SOUND_MINUTES };

export function ImportCell({ onStart, onImported, onRefusalShown }: Props): ReactElement {
  const { t } = useTranslation();
  const { busy, refusal, start } = useSoundImport(onImported);

  return (
    <Cell>
      <Words>
        <Text variant="label">{t('sounds.invitation')}</Text>
        <Text variant="caption" weight="regular" tone="quiet">
          {t('sounds.importHint', LIMITS)}
        </Text>
      </Words>
      <Button
        variant="outline"
        size="small"
        icon="folder-open-outline"
        label={t('sounds.import')}
        busy={busy}
        onPress={() => {
          onStart();
          void start();
        }}
      />
      {refusal && (
        <View onLayout={onRefusalShown}>
          <ErrorNote
            message={t(`sounds.refusals.${refusal.code}`, { ...LIMITS, name: refusal.field ?? '' })}
          />
        </View>
      )}
    </Cell>
  );
}

const Cell = styled.View`
  gap: 12px;
  padding: ${({ theme }) => theme.space.md}px;
`;

const Words = styled.View`
  gap: 2px;
`;
