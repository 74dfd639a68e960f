import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import type { Instant } from '../../../domain/time/types';
import { useFormat } from '../../../hooks/useFormat';
import { useDispatch } from '../../../hooks/useRuntime';
import { useMissionLayout } from '../../missions/hooks/useMissionLayout';
import { Strip } from './Strip';

interface Props {
  ringAt: Instant;
}

export function EarlyStrip({ ringAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { textGrowth } = useMissionLayout();
  const format = useFormat();
  const dispatch = useDispatch();
  return (
    <Strip>
      <Note variant="caption" maxFontSizeMultiplier={textGrowth} tone="quiet">
        {t('wake.mute.early', { time: format.clockAt(ringAt) })}
      </Note>
      <IconButton
        variant="soft"
        icon="close"
        label={t('wake.leaveEarly')}
        onPress={() => dispatch({ type: 'wake/abandonEarly' })}
      />
    </Strip>
  );
}

const Note = styled(Text)`
  flex: 1;
`;
