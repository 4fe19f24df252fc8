// Asks at each call, since the switch may be turned off while the work being reported still runs.
export function withConsent(analytics, hasConsent) {
  return {
    track(event, props) {
      if (hasConsent()) analytics.track(event, props);
    },

    async recordError(error) {
      if (hasConsent()) await analytics.recordError(error);
    },
  };
}
