import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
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

const CENTERED = { flex: 1, alignItems: 'center', justifyContent: 'center' } as const;
const PRESSED = { transform: [{ scale: 0.96 }] };

/** Lighter than a Tappable, because every round draws up to 36 of them again. */
export const Tile = memo(function Tile({
  cell,
  columns,
  color,
  verdict,
  revealed,
  onTap,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { radius } = useTheme();
  const place = { row: Math.floor(cell / columns) + 1, column: (cell % columns) + 1 };
  return (
    <Pressable
      role="button"
      testID="color-tile"
      aria-label={t('missions.colorTile.tile', place)}
      onPress={() => onTap(cell)}
      style={({ pressed }) => [
        CENTERED,
        { backgroundColor: color, borderRadius: radius.control },
        pressed && PRESSED,
      ]}
    >
      {revealed && <Halo />}
      {verdict && <Icon name={VERDICT_LOOKS[verdict].icon} size={32} tone="page" />}
    </Pressable>
  );
});

const Halo = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-width: 3px;
  border-color: ${({ theme }) => theme.colors.text};
`;
