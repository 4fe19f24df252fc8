import { ErrorBoundary } from 'react-error-boundary';
import { ActionButton } from '../../components/ActionButton';
import { TroublePage } from '../../components/TroublePage';
import { useAnalytics } from '../../contexts/AnalyticsContext';
import { useLocale } from '../../contexts/LocaleContext';

export function CrashBoundary({ children }) {
  const { recordError } = useAnalytics();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={recordError}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useLocale();

  return (
    <TroublePage icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
      <ActionButton mode="contained" label={t('crash.retry')} onPress={resetErrorBoundary} />
    </TroublePage>
  );
}
