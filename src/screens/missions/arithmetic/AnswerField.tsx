import type { ComponentRef, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useMissionLayout } from '../hooks/useMissionLayout';
import type { ColorToken } from '../../../theme/theme';
import { useTypeStyle } from '../../../theme/typography';
import { VERDICT_LOOKS, type Verdict } from '../components/Remark';

interface Props {
  ref: Ref<ComponentRef<typeof TextInput>>;
  entry: string;
  verdict: Verdict | null;
  onWrite: (text: string) => void;
  onSubmit: () => void;
}

/** A real text field, so that a hardware keyboard can type. The phone's own keyboard stays shut. */
export function AnswerField({ ref, entry, verdict, onWrite, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useMissionLayout();
  const typeStyle = useTypeStyle(isCompact ? 'display' : 'clock', 'bold');
  return (
    <Field
      ref={ref}
      aria-label={t('missions.arithmetic.answer')}
      value={entry}
      placeholder="?"
      placeholderTextColor={colors.outline}
      caretHidden
      onChangeText={onWrite}
      onSubmitEditing={onSubmit}
      autoFocus
      inputMode="none"
      autoComplete="off"
      autoCorrect={false}
      contextMenuHidden
      disableFullscreenUI
      // react-native-web does not know `submitBehavior`.
      blurOnSubmit={false}
      selectionColor={colors.control}
      maxFontSizeMultiplier={1.3}
      style={[typeStyle, { lineHeight: undefined, minHeight: isCompact ? 52 : 72 }]}
      $edge={verdict ? VERDICT_LOOKS[verdict].tone : 'control'}
    />
  );
}

const Field = styled(TextInput)<{ $edge: ColorToken }>`
  width: 184px;
  align-self: center;
  padding: 0;
  text-align: center;
  color: ${({ theme }) => theme.colors.accent};
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 2px;
  border-color: ${({ theme, $edge }) => theme.colors[$edge]};
  background-color: ${({ theme }) => theme.colors.field};
  outline-style: solid;
  outline-width: 0;
`;
