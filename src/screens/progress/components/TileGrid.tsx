import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';
import { TappableCard } from '../../../components/common/Card';
import { clamp } from '../../../domain/bounds';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { Section } from './Section';

interface Props {
  heading: string;
  /** How many of the tiles are collected. */
  doneCount: number;
  children: readonly ReactElement[];
}

const MIN_TILE_WIDTH = 90;

/** As many columns as leave each tile room for a long word at the sleeper's text size. */
export function TileGrid({ heading, doneCount, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { width, gutter, isTablet } = useLayoutSize();
  const fitting = Math.floor((width - 2 * gutter) / (MIN_TILE_WIDTH * fontScale));
  const columns = clamp(fitting, { min: 1, max: isTablet ? 6 : 3 });

  return (
    <Section
      heading={heading}
      aside={t('progress.share', { done: doneCount, total: children.length })}
    >
      <Cells>
        {children.map((tile) => (
          <Cell key={tile.key} $percent={Math.floor(10_000 / columns) / 100}>
            {tile}
          </Cell>
        ))}
      </Cells>
    </Section>
  );
}

export const GridTile = styled(TappableCard)`
  flex-grow: 1;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 10px 2px;
`;

const Cells = styled.View`
  flex-flow: row wrap;
  margin: -${({ theme }) => theme.space.xs}px;
`;

const Cell = styled.View<{ $percent: number }>`
  width: ${({ $percent }) => $percent}%;
  padding: ${({ theme }) => theme.space.xs}px;
`;
