import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { IconButton } from '../common/IconButton';
import type { FrostTarget } from './Frost';
import { PageFrame, type PageContent } from './PageFrame';

interface Props extends PageContent {
  title: string;
  onBack: () => void;
  backIcon?: 'back' | 'close';
  trailing?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
}

/** A page that was opened from another, with a way back. */
export function Page({
  onBack,
  backIcon = 'back',
  trailing,
  footer,
  ...frameProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { gutter } = useLayoutSize();
  const contentRef: FrostTarget = useRef(null);

  return (
    <AboveKeyboard behavior="padding" keyboardVerticalOffset={-bottom}>
      <PageFrame
        {...frameProps}
        contentRef={contentRef}
        leading={
          <BackButton
            variant="soft"
            icon={backIcon === 'back' ? 'arrow-back' : 'close'}
            label={t(`common.${backIcon}`)}
            onPress={() => onBack()}
          />
        }
        trailing={trailing}
      />
      {footer ? (
        <Footer style={{ paddingBottom: bottom, paddingHorizontal: gutter }}>
          <FooterColumn>{footer}</FooterColumn>
        </Footer>
      ) : null}
    </AboveKeyboard>
  );
}

const AboveKeyboard = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const BackButton = styled(IconButton)`
  margin-left: -3px;
`;

const Footer = styled.View`
  align-items: center;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme }) => theme.colors.frost};
`;

const FooterColumn = styled.View`
  width: 100%;
  max-width: ${({ theme }) => theme.size.column}px;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px 0;
`;
