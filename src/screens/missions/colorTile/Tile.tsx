import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
import { Tappable } from '../../../components/common/Tappable';
import { VERDICT_LOOKS, type Verdict } from '../components/Remark';

interface Props {
  cell: number;
  columns: number;
  color: string;
  /** Set on the tile that was just tapped. */
  verdict: Verdict | null;
  /** Shown up as the odd one. */
  revealed: boolean;
  onTap: (cell: number) => void;
}

export const Tile = memo(function Tile({
  cell,
  columns,
  color,
  verdict,
  revealed,
  onTap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const place = { row: Math.floor(cell / columns) + 1, column: (cell % columns) + 1 };
  return (
    <Face
      testID="color-tile"
      aria-label={t('missions.colorTile.tile', place)}
      onPress={() => onTap(cell)}
      style={{ backgroundColor: color }}
    >
      {revealed && <Halo />}
      {verdict && <Icon name={VERDICT_LOOKS[verdict].icon} size={32} tone="page" />}
    </Face>
  );
});

const Face = styled(Tappable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Halo = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 3px;
  border-color: ${({ theme }) => theme.colors.text};
`;
