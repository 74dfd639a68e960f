// Takes the place of react-native, as far as the notifier uses it.
import { inHand } from './inHand';

const open = (...page: string[]) =>
  inHand.phone.bridge.call('query', page[0]!, () => void inHand.openedPages.push(page));

export const Platform = {
  get OS() {
    return inHand.phone.kind;
  },
};

export const Linking = {
  openSettings: async () => void inHand.openedPages.push(['app']),
  sendIntent: (action: string, extras: { value: string }[] = []) =>
    open(action, ...extras.map(({ value }) => value)),
};
