import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { CURVE, DURATION } from '../../theme/motion';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { takeFocus } from './focus';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
}

const TIMING = { duration: DURATION.normal, easing: Easing.bezier(...CURVE) };

// The library takes its handle as a component with no props of ours.
const HandleContext = createContext<Pick<SheetProps, 'title' | 'onClose'> | null>(null);

/** The part of a sheet that needs Reanimated and gesture-handler, and so loads on demand. */
export function SheetSurface({ open, onClose, title, children }: SheetProps): ReactElement {
  const { size, space } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width, gutter } = useLayoutSize();
  const sheet = useRef<BottomSheet>(null);
  const closedByOwner = useRef(false);
  const [timesLowered, setTimesLowered] = useState(0);

  // A sheet that was dragged down comes back if its owner keeps it open.
  useEffect(() => {
    if (!open) sheet.current?.close();
    else if (timesLowered > 0 || closedByOwner.current) sheet.current?.expand();
    closedByOwner.current = !open;
  }, [open, timesLowered]);

  // Shrinking the sheet's container clears the keyboard for any field, on every platform.
  return (
    <AboveKeyboard
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      role="dialog"
      aria-modal
      aria-label={title}
      // A phone would flatten this view away, and VoiceOver's escape gesture with it.
      collapsable={false}
      onAccessibilityEscape={onClose}
    >
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <HandleContext value={{ title, onClose }}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={TIMING}
            topInset={top + space.lg}
            enablePanDownToClose
            // Only the handle drags, which leaves sliders and scrolling to the content.
            enableContentPanningGesture={false}
            handleComponent={Handle}
            backgroundComponent={Background}
            style={{ marginHorizontal: Math.max(0, (width - size.column) / 2) }}
            onClose={() => {
              if (open) onClose();
              setTimesLowered((times) => times + 1);
            }}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              directionalLockEnabled
              contentContainerStyle={{
                gap: space.md,
                paddingTop: space.xs,
                paddingHorizontal: gutter,
                paddingBottom: bottom + space.lg,
              }}
            >
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </HandleContext>
      </GestureHandlerRootView>
    </AboveKeyboard>
  );
}

function Handle(): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayoutSize();
  const sheet = use(HandleContext);
  return (
    <Head style={{ paddingHorizontal: gutter }}>
      <Grip />
      <TitleLine>
        <Title ref={takeFocus} accessible role="heading">
          <Text variant="title">{sheet?.title}</Text>
        </Title>
        <CloseButton
          variant="soft"
          icon="close"
          label={t('common.close')}
          onPress={() => sheet?.onClose()}
        />
      </TitleLine>
    </Head>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <Paper style={style} />;
}

const AboveKeyboard = styled.KeyboardAvoidingView`
  flex: 1;
`;

const Paper = styled.View`
  pointer-events: none;
  border-top-left-radius: ${({ theme }) => theme.radius.sheet}px;
  border-top-right-radius: ${({ theme }) => theme.radius.sheet}px;
  border-width: 1px;
  border-bottom-width: 0;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  background-color: ${({ theme }) => theme.colors.raised};
`;

const Head = styled.View`
  gap: ${({ theme }) => theme.space.xs}px;
  padding-top: 10px;
  padding-bottom: ${({ theme }) => theme.space.sm}px;
`;

const Grip = styled.View`
  align-self: center;
  width: 40px;
  height: 4px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.outline};
`;

const TitleLine = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Title = styled.View`
  flex: 1;
`;

const CloseButton = styled(IconButton)`
  margin-right: -3px;
`;
