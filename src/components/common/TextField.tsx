import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { ColorToken } from '../../theme/theme';
import { useTypeStyle } from '../../theme/typography';
import { ErrorNote } from './ErrorNote';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** For a field whose card's heading already names it. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors, mode } = useTheme();
  // iOS sets a one-line field's text off center when it has a line height.
  const typeStyle = { ...useTypeStyle('body'), lineHeight: undefined };
  const [focused, setFocused] = useState(false);
  return (
    <Field>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.control}
        keyboardAppearance={mode === 'night' ? 'dark' : 'light'}
        {...inputProps}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[typeStyle, style]}
        $border={error ? 'error' : focused ? 'control' : 'outline'}
        $focused={focused}
      />
      {error ? <ErrorNote message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Field>
  );
}

const Field = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Input = styled(TextInput)<{ $border: ColorToken; $focused: boolean }>`
  min-height: 50px;
  padding: 10px 14px;
  border-width: 1px;
  border-radius: ${({ theme }) => theme.radius.control}px;
  border-color: ${({ theme, $border }) => theme.colors[$border]};
  outline-style: solid;
  outline-width: ${({ $focused }) => ($focused ? 1 : 0)}px;
  outline-color: ${({ theme, $border }) => theme.colors[$border]};
  background-color: ${({ theme }) => theme.colors.field};
  color: ${({ theme }) => theme.colors.text};
`;
