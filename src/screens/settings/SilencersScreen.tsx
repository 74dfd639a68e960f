import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { GroupRow } from '../../components/common/GroupRow';
import { HeroCard } from '../../components/common/HeroCard';
import { RowGroup } from '../../components/common/RowGroup';
import { Text } from '../../components/common/Text';
import { Page } from '../../components/layout/Page';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { PHONE_KIND, SILENCERS } from './logic/silencers';

export function SilencersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Page title={t('settings.silencers.title')} onBack={navigation.goBack}>
      <Lead>
        <Text role="heading" aria-level={2} variant="title" weight="bold">
          {t('settings.silencers.advice')}
        </Text>
        <Text variant="label" weight="regular" tone="quiet">
          {t('settings.silencers.why')}
        </Text>
      </Lead>
      <RowGroup heading={t('settings.silencers.link')}>
        {SILENCERS[PHONE_KIND].map(({ id, icon }) => (
          <GroupRow
            key={id}
            icon={icon}
            label={t(`settings.silencers.causes.${id}.title`)}
            detail={t(`settings.silencers.causes.${id}.detail`)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}

const Lead = styled(HeroCard)`
  gap: ${({ theme }) => theme.space.sm}px;
`;
