import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Card } from '../../../components/common/Card';
import { ErrorNote } from '../../../components/common/ErrorNote';
import { Icon } from '../../../components/common/Icon';
import { Slider } from '../../../components/common/Slider';
import { Stepper } from '../../../components/common/Stepper';
import { Tappable } from '../../../components/common/Tappable';
import { Text } from '../../../components/common/Text';
import { ToggleRow } from '../../../components/common/ToggleRow';
import { ALARM_BOUNDS } from '../../../domain/alarms/limits';
import type { AlarmDraft } from '../../../domain/alarms/types';
import { MINUTE, SECOND } from '../../../domain/time/units';
import { useFormat } from '../../../hooks/useFormat';
import type { AlarmForm } from '../hooks/useAlarmForm';
import type { ChangeDraft } from '../hooks/useDraft';
import { DateField } from './DateField';

interface Props
  extends
    Pick<AlarmDraft, 'chosenDate' | 'fadeInSeconds' | 'awakeCheckMinutes'>,
    Pick<AlarmForm, 'reveal'> {
  error: string | null;
  onChange: ChangeDraft;
}

const USUAL_AWAKE_CHECK_MINUTES = 5;
const FADE_STEP_SECONDS = 5;

/** The rarely used fields. Folded, it names those that are in use. */
export const ExtrasCard = memo(function ExtrasCard({
  chosenDate,
  fadeInSeconds,
  awakeCheckMinutes,
  error,
  onChange,
  reveal,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [fold, setFold] = useState<'closed' | 'opening' | 'open'>('closed');
  const unfolded = fold !== 'closed';
  const fadeText = (seconds: number): string =>
    seconds === 0 ? t('common.off') : format.span(seconds * SECOND);

  const inUse = [
    chosenDate && format.date(chosenDate),
    fadeInSeconds > 0 && `${t('editor.extras.fadeIn')} ${fadeText(fadeInSeconds)}`,
    awakeCheckMinutes !== null && t('wake.untitled.recheck'),
  ].filter(Boolean);

  return (
    <Body>
      <Header aria-expanded={unfolded} onPress={() => setFold(unfolded ? 'closed' : 'opening')}>
        <Words>
          <Text variant="overline" tone="quiet">
            {t('editor.extras.heading')}
          </Text>
          {!unfolded && (
            <Text
              variant="caption"
              tone={inUse.length > 0 ? 'accent' : 'quiet'}
              weight={inUse.length > 0 ? 'semiBold' : 'regular'}
            >
              {inUse.join(' · ') || t('editor.extras.summary')}
            </Text>
          )}
        </Words>
        <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} tone="quiet" />
      </Header>
      {unfolded && <DateField chosenDate={chosenDate} onChange={onChange} />}
      {error ? <ErrorNote message={error} /> : null}
      {unfolded && (
        <Fields
          // The card is the form's last, so it would unfold out of sight.
          onLayout={() => {
            if (fold === 'opening') reveal('extras');
            setFold((before) => (before === 'opening' ? 'open' : before));
          }}
        >
          <View>
            <Slider
              label={t('editor.extras.fadeIn')}
              value={fadeInSeconds}
              bounds={ALARM_BOUNDS.fadeInSeconds}
              step={FADE_STEP_SECONDS}
              format={fadeText}
              onChange={(value) => onChange({ fadeInSeconds: value })}
            />
            <Text variant="caption" weight="regular" tone="quiet">
              {t('editor.extras.fadeInDetail')}
            </Text>
          </View>
          <ToggleRow
            label={t('wake.untitled.recheck')}
            detail={t('editor.extras.awakeCheckDetail')}
            value={awakeCheckMinutes !== null}
            onChange={(on) =>
              onChange({ awakeCheckMinutes: on ? USUAL_AWAKE_CHECK_MINUTES : null })
            }
          />
          {awakeCheckMinutes !== null && (
            <Stepper
              label={t('editor.extras.awakeCheckDelay')}
              value={awakeCheckMinutes}
              bounds={ALARM_BOUNDS.awakeCheckMinutes}
              format={(minutes) => format.span(minutes * MINUTE)}
              onChange={(value) => onChange({ awakeCheckMinutes: value })}
            />
          )}
        </Fields>
      )}
    </Body>
  );
});

const Body = styled(Card)`
  gap: ${({ theme }) => theme.space.md}px;
`;

const Header = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  margin: ${({ theme }) => -theme.space.md}px;
  padding: ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const Words = styled.View`
  flex: 1;
  gap: 2px;
`;

const Fields = styled.View`
  gap: ${({ theme }) => theme.space.md}px;
`;
