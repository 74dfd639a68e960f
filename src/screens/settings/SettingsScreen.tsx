import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import appConfig from '../../../app.json';
import { PromptRow } from '../../components/common/PromptRow';
import { Text } from '../../components/common/Text';
import { Columns } from '../../components/layout/Columns';
import { TabPage } from '../../components/layout/TabPage';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { DataGroup } from '../backup/DataGroup';
import { AppearanceGroup } from './components/AppearanceGroup';
import { PermissionsGroup } from './components/PermissionsGroup';
import { SnoozeDefaultsGroup } from './components/SnoozeDefaultsGroup';
import { TestAlarmGroup } from './components/TestAlarmGroup';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <TabPage tab="Settings" wide>
      <PromptRow
        icon="shield-half-outline"
        title={t('settings.backupAlarm.title')}
        detail={t('settings.backupAlarm.detail')}
        onPress={() => navigation.navigate('Silencers')}
      />
      <Columns
        first={
          <>
            <TestAlarmGroup />
            <PermissionsGroup />
            <SnoozeDefaultsGroup />
          </>
        }
        second={
          <>
            <AppearanceGroup />
            <DataGroup />
          </>
        }
      />
      <Colophon>
        <Text variant="label" align="center">
          {t('settings.version', { version: appConfig.expo.version })}
        </Text>
        <Text variant="caption" weight="regular" tone="quiet" align="center">
          {t('settings.privacy')}
        </Text>
      </Colophon>
    </TabPage>
  );
}

const Colophon = styled.View`
  gap: 2px;
  margin-top: ${({ theme }) => theme.space.md}px;
`;
