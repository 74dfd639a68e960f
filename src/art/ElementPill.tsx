import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import type { Element } from '../domain/creatures/types';
import { ELEMENT_COLORS, ELEMENT_ICONS } from './elements';

interface Props {
  element: Element;
}

export function ElementPill({ element }: Props): ReactElement {
  const { t } = useTranslation();
  const { main, deep } = ELEMENT_COLORS[element];
  return (
    <Body style={{ backgroundColor: main }}>
      <Icon name={ELEMENT_ICONS[element]} size={14} color={deep} />
      <Text variant="caption" weight="semiBold" style={{ color: deep }}>
        {t(`creatures.elements.${element}`)}
      </Text>
    </Body>
  );
}

const Body = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.xs}px 10px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
