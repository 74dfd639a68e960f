import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { IconButton } from '../../../components/common/IconButton';
import { Pill } from '../../../components/common/Pill';
import { Backdrop } from '../../../components/layout/Backdrop';
import { BackListener } from '../../../components/layout/BackListener';
import { Layer } from '../../../components/layout/Layers';
import { usePresence } from '../../../components/layout/usePresence';
import type { Mission } from '../../../domain/missions/types';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { NightOnly } from '../../../theme/NightOnly';
import { Rehearsal } from './Rehearsal';

interface Props {
  open: boolean;
  mission: Mission;
  onClose: () => void;
}

/** Night falls over the picker, and shows the mission as it will be in the morning. */
export function MissionPreview(props: Props): ReactElement | null {
  const { open, onClose } = props;
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { gutter } = useLayoutSize();
  const { shown, arrival } = usePresence(props);
  return (
    shown && (
      <Layer open={open}>
        <BackListener onBack={onClose} />
        {open && <StatusBar style="light" />}
        <NightOnly>
          <Animated.View onAccessibilityEscape={onClose} style={{ flex: 1, opacity: arrival }}>
            <Backdrop
              style={{
                paddingTop: top,
                paddingRight: right,
                paddingBottom: bottom,
                paddingLeft: left,
              }}
            >
              <Strip style={{ paddingHorizontal: gutter }}>
                <Pill icon="eye" label={t('missions.preview.title')} />
                <IconButton
                  variant="soft"
                  icon="close"
                  label={t('missions.preview.leave')}
                  onPress={onClose}
                />
              </Strip>
              {open && <Rehearsal mission={shown.mission} onDone={onClose} />}
            </Backdrop>
          </Animated.View>
        </NightOnly>
      </Layer>
    )
  );
}

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  margin: ${({ theme }) => `${theme.space.xs}px -3px -${theme.space.sm}px 0`};
  z-index: 1;
`;
