import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Segments } from '../../../components/common/Segments';
import { Slider } from '../../../components/common/Slider';
import { Stepper } from '../../../components/common/Stepper';
import { Text } from '../../../components/common/Text';
import type { Difficulty, Setting, SettingName } from '../../../domain/missions/catalog';
import type { Mission } from '../../../domain/missions/types';

interface Props {
  mission: Mission;
  name: SettingName;
  setting: Setting;
  onChange: (mission: Mission) => void;
}

/** The control that suits a setting of the catalog: segments, a stepper, or for a long range a slider. */
export function SettingControl({ mission, name, setting, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const label = t(`missions.settings.${name}`);
  const value: unknown = Reflect.get(mission.config, name);
  const change = (next: Difficulty | number): void =>
    onChange({ ...mission, config: { ...mission.config, [name]: next } } as Mission);

  if ('choices' in setting) {
    const options = setting.choices.map((choice) => ({
      value: choice,
      label: t(`missions.difficulties.${choice}`),
    }));
    return (
      <Labeled>
        <Text variant="label">{label}</Text>
        <Segments label={label} options={options} value={value as Difficulty} onChange={change} />
      </Labeled>
    );
  }
  const Control = setting.step ? Slider : Stepper;
  return (
    <Control
      label={label}
      value={value as number}
      bounds={setting}
      step={setting.step}
      onChange={change}
      format={name === 'gridSize' ? (size) => t('missions.amounts.grid', { size }) : String}
    />
  );
}

const Labeled = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
`;
