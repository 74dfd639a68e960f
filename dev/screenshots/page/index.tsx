import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { App } from '../../../App';
import type { Services } from '../../../src/services/types/Services';
import type { TestPhone } from '../../../test/support/testPhone';
import { pressOnLift } from '../../preview/pressOnLift';
import { preparePhone } from './preparePhone';
import { scaleText } from './scaleText';

export interface Rig {
  preparePhone: typeof preparePhone;
  /** Ends the running app and starts it on this phone, without loading the page again. */
  launch(phone: TestPhone): void;
}

const textScale = Number(new URLSearchParams(location.search).get('textScale') ?? 1);
scaleText(textScale);
pressOnLift();

let running: TestPhone | undefined;

registerRootComponent(function Relaunchable() {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    const rig: Rig = {
      preparePhone,
      launch(phone) {
        flushSync(() => setServices(null));
        running?.kill();
        running = phone;
        flushSync(() => setServices(phone.launch()));
      },
    };
    Object.assign(globalThis, { rig });
  }, []);

  return services && <App services={services} />;
});
