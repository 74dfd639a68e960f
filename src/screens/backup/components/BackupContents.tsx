import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { useFormat } from '../../../hooks/useFormat';
import type { Backup } from '../../../services/storage/backup/backupFile';

interface Props {
  backup: Backup;
}

export function BackupContents({ backup }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unlocked = backup.achievements.filter(({ unlockedAt }) => unlockedAt !== null);
  const lines = [
    { part: 'alarms', icon: 'alarm-outline', items: backup.alarms },
    { part: 'reports', icon: 'stats-chart-outline', items: backup.reports },
    { part: 'creatures', icon: 'paw-outline', items: backup.creatures },
    { part: 'achievements', icon: 'ribbon-outline', items: unlocked },
    { part: 'sounds', icon: 'musical-notes-outline', items: backup.sounds },
  ] as const;

  return (
    <Lines>
      {lines.map(({ part, icon, items }) => {
        const name = t(`backup.restore.holds.${part}`);
        const amount = format.number(items.length);
        return (
          <Line key={part} accessible role="group" aria-label={`${name}: ${amount}`}>
            <Icon name={icon} size={18} />
            <Name variant="label" weight="regular">
              {name}
            </Name>
            <Text variant="label" weight="bold" tabular>
              {amount}
            </Text>
          </Line>
        );
      })}
    </Lines>
  );
}

const Lines = styled(Card)`
  gap: 10px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

const Name = styled(Text)`
  flex: 1;
`;
