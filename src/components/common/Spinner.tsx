import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Wheel accessible accessibilityLabel={t('common.loading')} color={useTheme().colors.control} />
  );
}

const Wheel = styled.ActivityIndicator`
  padding: ${({ theme }) => theme.space.lg}px;
`;
