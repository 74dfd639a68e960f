import { registerRootComponent } from 'expo';
import { pressOnLift } from '../preview/pressOnLift';
import { AppOnDesk } from './AppOnDesk';
import { createDesk, type Desk } from './desk/desk';
import { DeskPage } from './panel/DeskPage';

declare global {
  interface Window {
    desk: Desk;
  }
}

// The app runs in a frame, so that its window is a phone's. Both pages are this one bundle.
if (window.frameElement) {
  pressOnLift();
  registerRootComponent(() => <AppOnDesk desk={window.parent.desk} />);
} else {
  void createDesk().then((desk) => {
    window.desk = desk;
    registerRootComponent(() => <DeskPage desk={desk} />);
  });
}
