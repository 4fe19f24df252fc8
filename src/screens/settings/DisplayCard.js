import { Card } from '../../components/Card';
import { useLocale } from '../../contexts/LocaleContext';
import { useSavedData } from '../../contexts/SavedDataContext';
import { APPEARANCES } from '../../domain/settings';
import { LANGUAGES } from '../../i18n';
import { ChoiceRow } from './ChoiceRow';
import { useChangeSettings } from './useChangeSettings';

export function DisplayCard() {
  const { t } = useLocale();
  const { settings } = useSavedData();
  const changeSettings = useChangeSettings();
  const appearances = APPEARANCES.map((value) => ({
    value,
    label: t(`display.appearances.${value}`),
  }));
  const languages = ['system', ...LANGUAGES].map((value) => ({
    value,
    label: t(`display.languages.${value}`),
  }));

  return (
    <Card holdsRows title={t('display.title')}>
      <ChoiceRow
        icon="theme-light-dark"
        label={t('display.appearance')}
        options={appearances}
        value={settings.appearance}
        onChange={(appearance) => changeSettings({ appearance })}
      />
      <ChoiceRow
        icon="translate"
        label={t('display.language')}
        options={languages}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
      />
    </Card>
  );
}
