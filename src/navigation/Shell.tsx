import { hide as hideSplash } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { selectWakeStage } from '../application/selectors/wake';
import { Ground } from '../components/layout/Backdrop';
import { Toaster } from '../components/layout/Toaster';
import { useServices } from '../hooks/useRuntime';
import { useSelector } from '../hooks/useSelector';
import { Localized } from '../i18n/Localized';
import { dayTheme, nightTheme, type Theme } from '../theme/theme';
import { IconsLoadedContext, InterLoadedContext } from '../theme/typography';
import { useBundledFonts } from '../theme/useBundledFonts';
import { WakeOverNavigator } from './WakeOverNavigator';

const FONT_PATIENCE_MS = 1000;

/** Gives every screen its theme, fonts, language and toasts, and lifts the splash. */
export function Shell(): ReactElement {
  const { clock } = useServices();
  const theme = useChosenTheme();
  const fonts = useBundledFonts();
  const loaded = useSelector((state) => state.storage.loaded);
  const alarmed = useSelector((state) => ['ringing', 'mission'].includes(selectWakeStage(state)));
  const [drawn, setDrawn] = useState(false);
  const markDrawn = useCallback(() => setDrawn(true), []);

  // Screens never wait for fonts. The splash does, briefly, unless an alarm is ringing behind it.
  const awaitsFonts = fonts.isLoading && !alarmed;
  useEffect(() => {
    if (drawn && awaitsFonts) return clock.after(FONT_PATIENCE_MS, hideSplash);
    if (drawn) hideSplash();
    return undefined;
  }, [clock, drawn, awaitsFonts]);

  return (
    <ThemeProvider theme={theme}>
      <InterLoadedContext value={fonts.hasInter}>
        <IconsLoadedContext value={fonts.hasIcons}>
          <Ground>
            {loaded && (
              <Localized>
                <Toaster hushed={alarmed}>
                  <WakeOverNavigator onDrawn={markDrawn} />
                </Toaster>
              </Localized>
            )}
          </Ground>
        </IconsLoadedContext>
      </InterLoadedContext>
    </ThemeProvider>
  );
}

function useChosenTheme(): Theme {
  const choice = useSelector((state) => state.preferences.theme);
  const systemIsDark = useColorScheme() === 'dark';
  return choice === 'night' || (choice === 'system' && systemIsDark) ? nightTheme : dayTheme;
}
