import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';
import { ELEMENT_COLORS, ELEMENT_ICONS } from '../../../art/elements';
import { Icon } from '../../../components/common/Icon';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Text } from '../../../components/common/Text';
import type { Fighter, Side } from '../../../domain/missions/battle';
import { faded } from '../../../theme/theme';

interface Props {
  side: Side;
  fighter: Fighter;
  roomy: boolean;
}

const LOW_HEALTH = 0.3;

export const NamePlate = memo(function NamePlate({
  side,
  fighter: { species, level, hp, maxHp },
  roomy,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { main } = ELEMENT_COLORS[species.element];
  const element = t(`creatures.elements.${species.element}`);
  return (
    <Plate
      accessible
      role="progressbar"
      testID={`${side}-plate`}
      aria-label={t(`battle.fighter.${side}`, { name: species.name, level, element })}
      aria-valuemin={0}
      aria-valuemax={maxHp}
      aria-valuenow={hp}
      aria-valuetext={t('battle.hitPoints', { hp, maxHp })}
      $side={side}
      $inset={roomy ? 12 : 8}
    >
      <Line>
        <Lettering variant={roomy ? 'label' : 'caption'} weight="semiBold">
          {species.name}
        </Lettering>
        <Lettering variant={roomy ? 'caption' : 'tiny'} tone="quiet">
          {t('battle.level', { level })}
        </Lettering>
      </Line>
      <ProgressBar
        value={hp / maxHp}
        height={roomy ? 8 : 6}
        color={hp / maxHp > LOW_HEALTH ? main : colors.error}
      />
      <Line>
        <Kind>
          <Icon name={ELEMENT_ICONS[species.element]} size={14} color={main} />
          <Lettering variant="caption" weight="semiBold" style={{ color: main }}>
            {element}
          </Lettering>
        </Kind>
        <Lettering variant={roomy ? 'caption' : 'tiny'}>{`${hp}/${maxHp}`}</Lettering>
      </Line>
    </Plate>
  );
});

const Plate = styled.View<{ $side: Side; $inset: number }>`
  min-width: 48%;
  align-self: ${({ $side }) => ($side === 'wild' ? 'flex-start' : 'flex-end')};
  gap: ${({ $inset }) => $inset / 2 - 1}px;
  margin: ${({ $inset }) => $inset}px;
  padding: ${({ $inset }) => `${$inset - 2}px ${$inset}px`};
  border-radius: 14px;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme }) => faded(theme.colors.page, 0.86)};
`;

/** Any larger, and the plate would cover its creature. */
const Lettering = styled(Text).attrs({ maxFontSizeMultiplier: 1.3 })``;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Kind = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 3px;
`;
