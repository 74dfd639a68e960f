import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '../components/common/Icon';
import { Tappable } from '../components/common/Tappable';
import { Text } from '../components/common/Text';
import { TabBarFrost } from '../components/layout/TabBarFrost';
import { TAB_ICONS } from '../components/layout/tabIcons';
import { NewAlarmButton, PLUS_SIZE } from './NewAlarmButton';
import type { TabRoutes } from './routes';
import { useSnoozeInView } from './useSnoozeInView';

// VoiceOver knows a tab only as the child of a tab bar, which must be a view of its own.
const AS_TAB_BAR: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

export function FrostedTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  useSnoozeInView();
  return (
    <Bar style={{ paddingBottom: insets.bottom }}>
      <FrostedGlass />
      <Tabs {...AS_TAB_BAR}>
        {state.routes.map(({ key, name }, index) => (
          <Fragment key={key}>
            {index === state.routes.length / 2 && <RoomForPlus />}
            <TabButton
              routeKey={key}
              tab={name as keyof TabRoutes}
              active={index === state.index}
              navigation={navigation}
            />
          </Fragment>
        ))}
      </Tabs>
      <NewAlarmButton />
    </Bar>
  );
}

const FrostedGlass = memo(function FrostedGlass() {
  return (
    <Glass>
      <TabBarFrost />
    </Glass>
  );
});

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  tab: keyof TabRoutes;
  active: boolean;
}

const TabButton = memo(function TabButton({ routeKey, tab, active, navigation }: TabButtonProps) {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab}`);
  const open = (): void => {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!active && !event.defaultPrevented) navigation.navigate(tab);
  };

  return (
    <Target
      role="tab"
      aria-label={label}
      aria-selected={active}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={open}
    >
      <Halo $active={active}>
        <Icon
          name={active ? TAB_ICONS[tab] : `${TAB_ICONS[tab]}-outline`}
          size={22}
          tone={active ? 'control' : 'quiet'}
        />
      </Halo>
      <Text
        variant="tiny"
        weight={active ? 'bold' : 'medium'}
        tone={active ? 'accent' : 'quiet'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Target>
  );
});

const Bar = styled.View`
  position: absolute;
  bottom: 0;
  width: 100%;
`;

const Glass = styled.View`
  position: absolute;
  top: 0;
  right: -1px;
  bottom: -1px;
  left: -1px;
  overflow: hidden;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.cardBorder};
  border-top-left-radius: ${({ theme }) => theme.radius.bar}px;
  border-top-right-radius: ${({ theme }) => theme.radius.bar}px;
`;

const Tabs = styled.View`
  align-self: center;
  width: 100%;
  max-width: ${({ theme }) => theme.size.column}px;
  height: ${({ theme }) => theme.size.tabBar}px;
  flex-direction: row;
  padding: 0 ${({ theme }) => theme.space.xs}px;
`;

const RoomForPlus = styled.View`
  width: ${PLUS_SIZE + 4}px;
`;

const Target = styled(Tappable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 3px;
  border-radius: ${({ theme }) => theme.radius.hero}px;
`;

const Halo = styled.View<{ $active: boolean }>`
  width: 50px;
  height: 30px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 15px;
  background-color: ${({ theme, $active }) => ($active ? theme.colors.well : 'transparent')};
`;
