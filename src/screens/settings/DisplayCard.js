import { Card } from '../../components/Card';
import { useLocale } from '../../contexts/LocaleContext';
import { APPEARANCES } from '../../domain/settings';
import { LANGUAGES } from '../../i18n';
import { ChoiceRow } from './ChoiceRow';

export function DisplayCard() {
  const { t } = useLocale();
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
        name="appearance"
        label={t('display.appearance')}
        options={appearances}
      />
      <ChoiceRow
        icon="translate"
        name="language"
        label={t('display.language')}
        options={languages}
      />
    </Card>
  );
}
