import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { FormCard } from '../../../components/common/FormCard';
import { IconDisc } from '../../../components/common/IconDisc';
import { Text } from '../../../components/common/Text';
import { wallTimeAtOffset } from '../../../domain/time/calendar';
import type { Instant } from '../../../domain/time/types';
import { SECOND } from '../../../domain/time/units';
import type { WakeSession } from '../../../domain/wake/types';
import { useFormat } from '../../../hooks/useFormat';
import { describeEvent } from '../logic/describeEvent';

interface Props {
  heading: string;
  report: WakeSession;
}

/** Between the seconds as they are shown, so that the gaps add up to the times beside them. */
const shownGapMs = (from: Instant, to: Instant): number =>
  (Math.floor(to / SECOND) - Math.floor(from / SECOND)) * SECOND;

export function Timeline({ heading, report }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { events, utcOffsetMinutes } = report;
  if (events.length === 0) return null;

  return (
    <FormCard heading={heading}>
      <View role="list">
        {events.map((event, index) => {
          const { icon, tone, title, note } = describeEvent(event, t);
          const gapMs = shownGapMs(events[index - 1]?.at ?? event.at, event.at);
          const isLast = index === events.length - 1;
          return (
            <Entry key={index} accessible role="listitem" testID="timeline-event">
              <Rail>
                <IconDisc icon={icon} tone={tone} size={30} />
                {!isLast && <Thread />}
              </Rail>
              <Words $last={isLast}>
                <Line>
                  <Text variant="label">{title}</Text>
                  <Text variant="caption" weight="semiBold" tabular>
                    {format.clockWithSeconds(wallTimeAtOffset(event.at, utcOffsetMinutes))}
                  </Text>
                </Line>
                <Line>
                  <Text variant="caption" tone="quiet">
                    {note}
                  </Text>
                  {gapMs > 0 && (
                    <Text variant="caption" tone="quiet">
                      {`+${format.span(gapMs)}`}
                    </Text>
                  )}
                </Line>
              </Words>
            </Entry>
          );
        })}
      </View>
    </FormCard>
  );
}

const Entry = styled.View`
  flex-direction: row;
  gap: 12px;
`;

const Rail = styled.View`
  align-items: center;
`;

const Thread = styled.View`
  flex: 1;
  width: 2px;
  margin: 3px 0;
  border-radius: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Words = styled.View<{ $last: boolean }>`
  flex: 1;
  padding: 5px 0 ${({ theme, $last }) => ($last ? 0 : theme.space.md)}px;
`;

const Line = styled.View`
  flex-flow: row wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.sm}px;
`;
