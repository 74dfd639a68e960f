import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { alarmsDueSoon } from '../../application/selectors/alarms';
import { selectLeadCreature } from '../../application/selectors/progress';
import { HoppingCreature } from '../../art/HoppingCreature';
import { Sunrise } from '../../art/Sunrise';
import { Button } from '../../components/common/Button';
import { NumberTiles, type NumberTile } from '../../components/common/NumberTiles';
import { Text } from '../../components/common/Text';
import { missionDurationMs, upAt } from '../../domain/reports/report';
import type { WakeSession } from '../../domain/wake/types';
import { announce } from '../../hooks/announce';
import { useFormat } from '../../hooks/useFormat';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRuntime } from '../../hooks/useRuntime';
import { useSelector } from '../../hooks/useSelector';
import { useTakesTouches } from '../../hooks/useTakesTouches';
import { RecheckNotice } from './components/RecheckNotice';
import { SkipOffer } from './components/SkipOffer';
import { hasRewardRows } from './logic/rewardRows';
import { RewardList } from './RewardList';

interface Props {
  session: WakeSession;
}

const GROWING = { flexGrow: 1 };

export function GoodMorningScreen({ session }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store, services } = useRuntime();
  const takesTouches = useTakesTouches();
  const insets = useSafeAreaInsets();
  const { width, height, gutter, isCompact } = useLayoutSize();
  const [isScrolled, setScrolled] = useState(false);
  const lead = useSelector(selectLeadCreature);
  // Read once, so that skipping them moves nothing under the sleeper's thumb.
  const [hadAlarmsDue] = useState(
    () => alarmsDueSoon(store.getState(), services.clock.now()).length > 0,
  );

  const { reward, snoozeCount } = session;
  const time = format.clockAt(upAt(session) ?? session.rangAt);
  const title = t(session.kind === 'nap' ? 'greeting.napTitle' : 'greeting.title');
  useEffect(() => announce(title), [title]);

  const tiles: NumberTile[] = [
    {
      value: format.stopwatch(missionDurationMs(session) ?? 0),
      label: t('greeting.missionTime'),
    },
    { value: snoozeCount, label: t('greeting.snoozes') },
  ];
  if (reward?.streak)
    tiles.push({ value: reward.streak, label: t('progress.streak'), icon: 'flame' });

  // The streak has its tile. On a morning with no other news, the sunrise takes the room.
  const news = reward && { ...reward, streak: null };
  const hasNews = hadAlarmsDue || (news !== null && hasRewardRows(news));
  const sceneHeight = Math.round(Math.min(height * (hasNews ? 0.28 : 0.36), width * 0.72));
  const sides = { paddingLeft: insets.left + gutter, paddingRight: insets.right + gutter };

  return (
    <Ground style={{ pointerEvents: takesTouches ? 'auto' : 'none' }}>
      <ScrollView
        bounces={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > sceneHeight)}
        contentContainerStyle={GROWING}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
      >
        <Sunrise height={sceneHeight} headroom={insets.top}>
          {lead && (
            <HoppingCreature
              speciesId={lead.speciesId}
              level={lead.level}
              size={sceneHeight * 0.64}
            />
          )}
        </Sunrise>
        <View style={[sides, GROWING]}>
          <Column>
            <View>
              <Text role="heading" variant="display" align="center">
                {title}
              </Text>
              <Text tone="quiet" align="center">
                {t('greeting.upAt', { time })}
              </Text>
            </View>
            <SkipOffer />
            <NumberTiles tiles={tiles} />
            <RecheckNotice />
            {news && <RewardList reward={news} />}
          </Column>
        </View>
      </ScrollView>
      {isScrolled && <StatusShade style={{ height: insets.top }} />}
      <Footer style={[sides, { paddingBottom: insets.bottom }]}>
        <Column>
          <Button
            size={isCompact ? 'regular' : 'large'}
            label={t('greeting.seeReport')}
            onPress={() => store.dispatch({ type: 'wake/leaveGreeting' })}
          />
        </Column>
      </Footer>
    </Ground>
  );
}

const Ground = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const StatusShade = styled.View`
  position: absolute;
  width: 100%;
  background-color: ${({ theme }) => theme.colors.frost};
`;

const Column = styled.View`
  width: 100%;
  max-width: ${({ theme }) => theme.size.column}px;
  align-self: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding: 12px 0 ${({ theme }) => theme.space.md}px;
`;

const Footer = styled.View`
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;
