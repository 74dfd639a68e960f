import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { PageScroll } from '../../components/layout/PageScroll';
import { usePagePadding } from '../../components/layout/usePagePadding';
import type { OpenAlarm } from '../alarms/hooks/useAlarmSelection';
import { AlarmQuestions } from './components/AlarmQuestions';
import { DiscardSheet } from './components/DiscardSheet';
import { useAlarmForm, type FormScrollRef } from './hooks/useAlarmForm';

/** The editor beside a tablet's list. */
export function EditorPane({ isLeaving, onStay, ...open }: OpenAlarm): ReactElement {
  return (
    <>
      <PaneForm key={open.alarmId} {...open} />
      <DiscardSheet open={isLeaving} onStay={onStay} onDiscard={open.draftState.reset} />
    </>
  );
}

/** Save is at the top, where neither the keyboard nor a toast can cover it. */
function PaneForm({
  alarmId,
  draftState,
}: Pick<OpenAlarm, 'alarmId' | 'draftState'>): ReactElement {
  const { t } = useTranslation();
  const { paddingTop, paddingLeft, paddingRight } = usePagePadding();
  const scrollRef: FormScrollRef = useRef(null);
  const form = useAlarmForm(alarmId, draftState, scrollRef);

  return (
    <>
      <Header style={{ paddingTop, paddingLeft, paddingRight }}>
        <Title role="heading" aria-level={2} variant="headline">
          {t('editor.editTitle')}
        </Title>
        <Save
          size="small"
          variant={draftState.isDirty ? 'primary' : 'outline'}
          label={t('common.save')}
          onPress={() => form.save() && draftState.reset()}
        />
      </Header>
      <PageScroll
        ref={scrollRef}
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingTop: 0 }}
      >
        <AlarmQuestions form={form} alarmId={alarmId} />
      </PageScroll>
    </>
  );
}

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding-bottom: 12px;
`;

const Title = styled(Text)`
  flex: 1;
`;

const Save = styled(Button)`
  min-width: 120px;
`;
