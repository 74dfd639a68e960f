import type { ComponentType, ReactElement } from 'react';
import type { Mission, MissionType } from '../../domain/missions/types';
import { ArithmeticMission } from './arithmetic/ArithmeticMission';
import { BattleMission } from './battle/BattleMission';
import { ColorTileMission } from './colorTile/ColorTileMission';
import type { MissionViewProps } from './MissionViewProps';
import { NumberOrderMission } from './numberOrder/NumberOrderMission';
import { ShakeMission } from './shake/ShakeMission';
import { WalkingMission } from './walking/WalkingMission';

const VIEWS: { [Type in MissionType]: ComponentType<MissionViewProps<Type>> } = {
  arithmetic: ArithmeticMission,
  colorTile: ColorTileMission,
  numberOrder: NumberOrderMission,
  walking: WalkingMission,
  shake: ShakeMission,
  battle: BattleMission,
};

interface Props<Type extends MissionType> extends Omit<MissionViewProps, 'config'> {
  mission: Mission<Type>;
}

export function MissionView<Type extends MissionType>({
  mission,
  ...viewProps
}: Props<Type>): ReactElement {
  const View: ComponentType<MissionViewProps<Type>> = VIEWS[mission.type];
  return <View config={mission.config} {...viewProps} />;
}
