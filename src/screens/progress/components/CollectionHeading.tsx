import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { Text } from '../../../components/common/Text';

interface Props {
  title: string;
  collected?: { done: number; total: number };
}

export function CollectionHeading({ title, collected }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Heading
      title={title}
      trailing={
        collected && (
          <Text variant="caption" tone="quiet" tabular>
            {t('progress.share', collected)}
          </Text>
        )
      }
    />
  );
}

const Heading = styled(SectionHeading)`
  padding: 20px 0 ${({ theme }) => theme.space.xs}px;
`;
