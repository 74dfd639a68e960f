import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { TabRoutes } from '../../navigation/routes';
import { Icon } from '../common/Icon';
import type { FrostTarget } from './Frost';
import { PageFrame, type PageContent } from './PageFrame';
import { UnderTabBarContext } from './TabBarFrost';
import { TAB_ICONS } from './tabIcons';

/** What the navigator puts at the right of every tab's header. */
export const TabActionsContext = createContext<ReactNode>(null);

interface Props extends PageContent {
  tab: keyof TabRoutes;
}

export function TabPage({ tab, ...content }: Props): ReactElement {
  const { t } = useTranslation();
  const contentRef: FrostTarget = useRef(null);
  const putUnderTabBar = use(UnderTabBarContext);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') putUnderTabBar?.(contentRef);
    }, [putUnderTabBar]),
  );

  return (
    <PageFrame
      {...content}
      contentRef={contentRef}
      title={t(`common.tabs.${tab}`)}
      leading={<Icon name={TAB_ICONS[tab]} size={24} tone="control" />}
      trailing={use(TabActionsContext)}
    />
  );
}
