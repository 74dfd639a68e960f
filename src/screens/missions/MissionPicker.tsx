import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { selectWakeStage } from '../../application/selectors/wake';
import { askForMotion } from '../../application/usecases/askForMotion';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Page } from '../../components/layout/Page';
import { Sheet } from '../../components/layout/Sheet';
import {
  defaultMission,
  kindOf,
  MISSION_KINDS,
  MISSION_TYPES,
} from '../../domain/missions/catalog';
import type { Mission } from '../../domain/missions/types';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRuntime } from '../../hooks/useRuntime';
import { useSelector } from '../../hooks/useSelector';
import { MissionChoice } from './picker/MissionChoice';
import { MissionPreview } from './picker/MissionPreview';
import { MissionSettings } from './picker/MissionSettings';

interface Props {
  value: Mission;
  onChange: (mission: Mission) => void;
  onClose: () => void;
}

export function MissionPicker({ value, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { isSplit, largeText } = useLayoutSize();
  const [draft, setDraft] = useState<Mission | null>(null);
  const [previewing, setPreviewing] = useState(false);
  const wakingUp = useSelector((state) => selectWakeStage(state) !== 'none');
  if (previewing && (wakingUp || !draft)) setPreviewing(false);
  const inRows = isSplit && !largeText;

  return (
    <Page title={t('missions.picker.title')} onBack={onClose} wide={inRows}>
      {MISSION_KINDS.map((kind) => (
        <Group key={kind}>
          <SectionHeading title={t(`missions.kinds.${kind}`)} />
          <Cards $inRow={inRows}>
            {MISSION_TYPES.filter((type) => kindOf(type) === kind).map((type, _, neighbors) => {
              const chosen = type === value.type;
              const mission = chosen ? value : defaultMission(type);
              return (
                <MissionChoice
                  key={type}
                  mission={mission}
                  chosen={chosen}
                  upright={largeText || (inRows && neighbors.length > 2)}
                  style={inRows && { flex: 1 }}
                  onPress={() => setDraft(mission)}
                />
              );
            })}
          </Cards>
        </Group>
      ))}

      <Sheet
        open={draft !== null}
        onClose={() => setDraft(null)}
        title={t(`missions.names.${(draft ?? value).type}`)}
      >
        {draft && (
          <MissionSettings
            mission={draft}
            onChange={setDraft}
            onPreview={() => void askForMotion(runtime, draft).then(() => setPreviewing(true))}
            onUse={() => {
              setDraft(null);
              onChange(draft);
              onClose();
            }}
          />
        )}
      </Sheet>
      <MissionPreview
        open={previewing}
        mission={draft ?? value}
        onClose={() => setPreviewing(false)}
      />
    </Page>
  );
}

const Group = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Cards = styled.View<{ $inRow: boolean }>`
  flex-direction: ${({ $inRow }) => ($inRow ? 'row' : 'column')};
  gap: ${({ theme, $inRow }) => ($inRow ? theme.space.md : theme.space.sm)}px;
`;
