import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconDisc } from '../../../components/common/IconDisc';
import { RowText } from '../../../components/common/RowText';
import { Tappable } from '../../../components/common/Tappable';
import { useLayoutSize } from '../../../hooks/useLayoutSize';

interface Props {
  /** What is being chosen, for a screen reader. */
  name: string;
  icon: IconName;
  value: string;
  detail?: string;
  testID?: string;
  onPress: () => void;
}

/** Shows a choice, and opens the place where it is made. */
export function ChoiceField({ name, icon, value, detail, testID, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useLayoutSize();
  return (
    <Field
      testID={testID}
      aria-label={t('editor.choice', { name, value: detail ? `${value}, ${detail}` : value })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      {!largeText && <IconDisc icon={icon} tone="solid" />}
      <RowText label={value} detail={detail} />
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Field>
  );
}

const Field = styled(Tappable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 12px;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.field};
`;
