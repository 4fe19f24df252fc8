import { createContext, useContext, useEffect, useState } from 'react';
import { withConsent } from '../services/analytics/withConsent';
import { useAdapters } from './AdaptersContext';
import { useSavedData, useStore } from './SavedDataContext';

const AnalyticsContext = createContext(null);

export function AnalyticsProvider({ children }) {
  const { analytics, watchForCrashes } = useAdapters();
  const store = useStore();
  const isEnabled = Boolean(useSavedData().settings?.analyticsEnabled);
  const [consented] = useState(() =>
    withConsent(analytics, () => store.currentSettings()?.analyticsEnabled),
  );

  useEffect(() => watchForCrashes(consented.recordError), [watchForCrashes, consented]);

  useEffect(() => {
    if (!isEnabled) analytics.dropUnsent();
  }, [analytics, isEnabled]);

  return <AnalyticsContext value={consented}>{children}</AnalyticsContext>;
}

export function useAnalytics() {
  return useContext(AnalyticsContext);
}
