import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlankState } from '../../../components/common/BlankState';
import { deferred } from '../../../components/deferred';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useStackNavigation } from '../../../navigation/useStackNavigation';

const SceneArt = deferred(async () => (await import('../../../art/SceneArt')).SceneArt);

export function NoAlarms(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const size = useLayoutSize().isCompact ? 112 : 200;

  return (
    <BlankState
      art={
        <View style={{ width: size, height: size }}>
          <SceneArt scene="alarms" size={size} />
        </View>
      }
      title={t('alarms.empty.title')}
      message={t('alarms.empty.message')}
      action={{
        label: t('alarms.empty.create'),
        icon: 'add',
        onPress: () => navigation.navigate('AlarmEditor'),
      }}
    />
  );
}
