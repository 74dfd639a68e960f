import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupCell, RowGroup } from '../../../components/common/RowGroup';
import { useDispatch } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { SnoozeRules } from '../../editor/components/SnoozeRules';

export function SnoozeDefaultsGroup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector((state) => state.preferences);

  return (
    <RowGroup heading={t('settings.snooze.heading')} footnote={t('settings.snooze.footnote')}>
      <GroupCell>
        <SnoozeRules
          value={preferences}
          onChange={(changes) => dispatch({ type: 'preferences/change', changes })}
        />
      </GroupCell>
    </RowGroup>
  );
}
