import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { IconButton } from '../components/common/IconButton';
import { NapSheet } from './deferredScreens';
import { useStackNavigation } from './useStackNavigation';

/** The header's split pill: Nap, and Ready for tonight. */
export function BedtimeActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [nap, setNap] = useState<'unasked' | 'open' | 'closed'>('unasked');
  return (
    <SplitPill>
      <IconButton icon="bed-outline" label={t('common.nap')} onPress={() => setNap('open')} />
      <Seam />
      <IconButton
        icon="moon-outline"
        label={t('common.readyForTonight')}
        onPress={() => navigation.navigate('Tonight')}
      />
      {nap !== 'unasked' && <NapSheet open={nap === 'open'} onClose={() => setNap('closed')} />}
    </SplitPill>
  );
}

const SplitPill = styled.View`
  flex-direction: row;
  align-items: center;
  padding: 0 ${({ theme }) => theme.space.xs}px;
  gap: 2px;
  border-radius: ${({ theme }) => theme.radius.round}px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Seam = styled.View`
  width: 1px;
  height: 20px;
  background-color: ${({ theme }) => theme.colors.divider};
`;
