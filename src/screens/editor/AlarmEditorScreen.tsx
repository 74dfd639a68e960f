import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/common/Button';
import { ErrorNote } from '../../components/common/ErrorNote';
import { Shudder } from '../../components/common/Shudder';
import { Page } from '../../components/layout/Page';
import { useServices } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useStackRoute } from '../../navigation/useStackRoute';
import { AlarmQuestions } from './components/AlarmQuestions';
import { DiscardSheet } from './components/DiscardSheet';
import { useAlarmForm, type FormScrollRef } from './hooks/useAlarmForm';
import { useDraft } from './hooks/useDraft';

// The two load as one chunk. Metro would put what two chunks share into the start-up code.
export { EditorPane } from './EditorPane';

export function AlarmEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const services = useServices();
  const { alarmId, copyOfId } = useStackRoute('AlarmEditor').params ?? {};
  // Chosen once, so that Save tapped twice makes one alarm.
  const [id] = useState(() => alarmId ?? services.newId());
  const draftState = useDraft(alarmId ?? copyOfId);
  const scrollRef: FormScrollRef = useRef(null);
  const form = useAlarmForm(id, draftState, scrollRef);
  const noRoom = form.errorAt('room');

  const [asking, setAsking] = useState(false);
  // Not state, which would draw the whole form once more before it left.
  const finished = useRef(false);
  const finish = (): void => {
    if (finished.current) return;
    finished.current = true;
    navigation.goBack();
  };
  usePreventRemove(draftState.isDirty, ({ data }) => {
    if (finished.current) return navigation.dispatch(data.action);
    Keyboard.dismiss();
    setAsking(true);
  });

  return (
    <Page
      title={t(alarmId ? 'editor.editTitle' : 'common.newAlarm')}
      backIcon="close"
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <>
          {noRoom && (
            <Shudder trigger={form.refusals.room ?? 0}>
              <ErrorNote message={noRoom} />
            </Shudder>
          )}
          <Button label={t('common.save')} onPress={() => form.save() && finish()} />
        </>
      }
    >
      <AlarmQuestions form={form} alarmId={alarmId} onDeleted={finish} />
      <DiscardSheet open={asking} onStay={() => setAsking(false)} onDiscard={finish} />
    </Page>
  );
}
