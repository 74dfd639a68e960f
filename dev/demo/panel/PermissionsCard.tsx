import { useSyncExternalStore, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Shudder } from '../../../src/components/common/Shudder';
import { ToggleRow } from '../../../src/components/common/ToggleRow';
import type { PermissionState } from '../../../src/services/types/common';
import type { Desk } from '../desk/desk';
import type { Watched } from '../desk/watched';
import { ControlRow, PanelCard } from './controls';

export function PermissionsCard({ permissions }: Pick<Desk, 'permissions'>): ReactElement {
  const visits = useSyncExternalStore(permissions.visits.subscribe, permissions.visits.get);
  return (
    <Shudder trigger={visits}>
      <PanelCard
        heading="Permissions"
        aside={visits > 0 ? 'In the demo, these are the settings' : undefined}
      >
        <Switches>
          <PermissionSwitch label="Notifications" permission={permissions.notifications} />
          <PermissionSwitch label="Motion" permission={permissions.motion} />
        </Switches>
      </PanelCard>
    </Shudder>
  );
}

interface SwitchProps {
  label: string;
  permission: Watched<PermissionState>;
}

function PermissionSwitch({ label, permission }: SwitchProps): ReactElement {
  const state = useSyncExternalStore(permission.subscribe, permission.get);
  return (
    <Switch
      label={label}
      value={state === 'granted'}
      onChange={(allowed) => permission.set(allowed ? 'granted' : 'denied')}
    />
  );
}

const Switches = styled(ControlRow)`
  column-gap: ${({ theme }) => theme.space.xl}px;
`;

const Switch = styled(ToggleRow)`
  flex: 1 1 170px;
`;
