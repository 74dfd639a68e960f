import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { FormatContext } from '../hooks/useFormat';
import { useServices } from '../hooks/useRuntime';
import { useSelector } from '../hooks/useSelector';
import type { RegionalSettings } from '../services/types/Handset';
import { createFormat } from './format';
import { chooseLanguage } from './language';
import { loadLanguage, readyLanguage } from './translator';

interface Props {
  children: ReactNode;
}

/** Gives its children the chosen language and the phone's conventions, and follows both. */
export function Localized({ children }: Props): ReactElement | null {
  const regional = useRegionalSettings();
  const zone = useSelector((state) => state.phone.zone);
  const choice = useSelector((state) => state.preferences.language);
  const language = chooseLanguage(choice, regional.languageTags);
  const [instance, setInstance] = useState(() => readyLanguage(language));

  useEffect(() => {
    let wanted = true;
    void loadLanguage(language).then((loaded) => {
      if (!wanted) return;
      setInstance(loaded);
      if (Platform.OS === 'web') document.documentElement.lang = loaded.language;
    });
    return () => {
      wanted = false;
    };
  }, [language]);

  const format = useMemo(
    () => instance && createFormat(instance.t, instance.language, regional, zone),
    [instance, regional, zone],
  );

  return (
    instance && (
      <I18nextProvider i18n={instance}>
        <FormatContext value={format}>{children}</FormatContext>
      </I18nextProvider>
    )
  );
}

/** They change in the system's settings, so they are read again on each return to the app. */
function useRegionalSettings(): RegionalSettings {
  const { handset, lifecycle } = useServices();
  const [settings, setSettings] = useState(() => handset.regionalSettings());

  useEffect(
    () =>
      lifecycle.onChange(() => {
        const latest = handset.regionalSettings();
        setSettings((known) => (JSON.stringify(known) === JSON.stringify(latest) ? known : latest));
      }),
    [handset, lifecycle],
  );

  return settings;
}
