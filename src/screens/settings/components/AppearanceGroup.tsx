import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { ChoiceRow } from '../../../components/common/ChoiceRow';
import { GroupRow } from '../../../components/common/GroupRow';
import { GroupCell, RowGroup } from '../../../components/common/RowGroup';
import { Segments } from '../../../components/common/Segments';
import { Sheet } from '../../../components/layout/Sheet';
import { LANGUAGE_CHOICES, THEME_CHOICES, type Preferences } from '../../../domain/preferences';
import { useServices } from '../../../hooks/useRuntime';
import { chooseLanguage, type Language } from '../../../i18n/language';
import { usePreference } from '../hooks/usePreference';

/** Each in its own words, so that it can be found from a language that one cannot read. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', de: 'Deutsch' };

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const { handset } = useServices();
  const [theme, setTheme] = usePreference('theme');
  const [language, setLanguage] = usePreference('language');
  const [choosing, setChoosing] = useState(false);
  const systemLanguage = chooseLanguage('system', handset.regionalSettings().languageTags);
  const nameOf = (choice: Preferences['language']): string =>
    choice === 'system' ? t('settings.appearance.systemLanguage') : LANGUAGE_NAMES[choice];

  return (
    <>
      <RowGroup heading={t('settings.appearance.heading')}>
        <ThemeCell>
          <Segments
            label={t('settings.appearance.theme')}
            options={THEME_CHOICES.map((value) => ({
              value,
              label: t(`settings.appearance.themes.${value}`),
            }))}
            value={theme}
            onChange={setTheme}
          />
        </ThemeCell>
        <GroupRow
          icon="language-outline"
          label={t('settings.appearance.language')}
          detail={nameOf(language)}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      <Sheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('settings.appearance.language')}
      >
        <RowGroup role="radiogroup" aria-label={t('settings.appearance.language')}>
          {LANGUAGE_CHOICES.map((choice) => (
            <ChoiceRow
              key={choice}
              label={nameOf(choice)}
              detail={choice === 'system' ? LANGUAGE_NAMES[systemLanguage] : undefined}
              selected={choice === language}
              onPress={() => {
                setLanguage(choice);
                setChoosing(false);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const ThemeCell = styled(GroupCell)`
  padding: ${({ theme }) => theme.space.md}px;
`;
