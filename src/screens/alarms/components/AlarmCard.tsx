import { memo, useCallback, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectIsNotArmed } from '../../../application/selectors/alarms';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { IconDisc } from '../../../components/common/IconDisc';
import { Pill } from '../../../components/common/Pill';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import { Toggle } from '../../../components/common/Toggle';
import type { Alarm } from '../../../domain/alarms/types';
import { useFormat } from '../../../hooks/useFormat';
import { useSelector } from '../../../hooks/useSelector';
import { missionIcon } from '../../missions/missionIcon';
import type { AlarmCommands } from '../hooks/useAlarmCommands';
import { alarmName } from '../logic/describeAlarm';
import { describeSchedule } from '../logic/describeDays';
import { ClockFace } from './ClockFace';

type Shown = 'hour' | 'minute' | 'label' | 'repeatDays' | 'chosenDate' | 'mission' | 'enabled';

/** A card's part in its list. */
export interface CardRole extends Pick<Alarm, 'id'> {
  selected: boolean;
  commands: AlarmCommands;
  onEdit: (id: string) => void;
  onMore: (id: string) => void;
}

interface Props extends CardRole, Pick<Alarm, Shown> {
  pauseNote: string | null;
  skipNote: string | null;
}

const CONTROLS_WIDTH = 96;

export const AlarmCard = memo(function AlarmCard(props: Props): ReactElement {
  const { id, label, mission, enabled, pauseNote, skipNote, commands, onMore } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const notArmed = useSelector((state) => selectIsNotArmed(state, id));

  const name = alarmName(props, format);
  const schedule = describeSchedule(props, format, t);
  const notes: ComponentProps<typeof Pill>[] = [];
  if (notArmed) notes.push({ label: t('alarms.row.notArmed'), icon: 'warning', tone: 'danger' });
  if (pauseNote) notes.push({ label: pauseNote, icon: 'pause' });
  if (skipNote) notes.push({ label: skipNote, icon: 'play-skip-forward' });
  const spoken = [
    name,
    schedule,
    ...notes.map((note) => note.label),
    t(`missions.names.${mission.type}`),
  ];

  const showMore = useCallback(() => onMore(id), [onMore, id]);

  return (
    <Surface testID="alarm-row" $enabled={enabled} $selected={props.selected}>
      <Summary
        aria-label={spoken.join(', ')}
        aria-current={props.selected || undefined}
        accessibilityHint={t('alarms.row.editHint')}
        accessibilityActions={[
          { name: 'delete', label: t('common.delete') },
          { name: 'longpress', label: t('alarms.row.moreAction') },
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === 'delete') commands.remove(id);
          if (actionName === 'longpress') showMore();
        }}
        onPress={() => props.onEdit(id)}
        onLongPress={showMore}
      >
        <TimeLine>
          <ClockFace time={props} resting={!enabled} />
        </TimeLine>
        <Details>
          <IconDisc icon={missionIcon(mission.type)} size={28} />
          <Words variant="label" weight="regular" tone="quiet">
            {label ? (
              <>
                <Text variant="label" tone={enabled ? 'text' : 'quiet'}>
                  {label}
                </Text>
                {' · '}
              </>
            ) : null}
            {schedule}
          </Words>
        </Details>
        {notes.length > 0 && (
          <Notes>
            {notes.map((note) => (
              <Pill key={note.icon} {...note} />
            ))}
          </Notes>
        )}
      </Summary>
      <Controls>
        <Toggle
          label={t('alarms.row.toggle', { name })}
          value={enabled}
          onChange={(on) => commands.setEnabled(id, on)}
        />
        <IconButton
          icon="ellipsis-vertical"
          label={t('alarms.row.more', { name })}
          onPress={showMore}
        />
      </Controls>
    </Surface>
  );
});

const Surface = styled(Card)<{ $enabled: boolean; $selected: boolean }>`
  padding: 0;
  ${({ $enabled }) => ($enabled ? '' : 'background-color: transparent;')}
  ${({ theme, $selected }) => ($selected ? `border-color: ${theme.colors.control};` : '')}
`;

const Summary = styled(Tappable)`
  padding: 10px ${({ theme }) => theme.space.md}px 12px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const TimeLine = styled.View`
  margin-right: ${({ theme }) => CONTROLS_WIDTH - theme.space.sm}px;
`;

const Details = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Words = styled(Text)`
  flex: 1;
  min-width: 0;
`;

const Notes = styled.View`
  flex-flow: row wrap;
  gap: ${({ theme }) => theme.space.sm}px;
  margin-top: ${({ theme }) => theme.space.sm}px;
`;

const Controls = styled.View`
  position: absolute;
  top: 12px;
  right: 0;
  flex-direction: row;
  align-items: center;
`;
