import Bugsnag, { type Event, type NotifiableError } from '@bugsnag/expo';
import type { CrashReports } from '~/shared/device';

// Matches every metadata key but React's: Bugsnag copies a thrown non-Error value into metadata.
const REDACTED_METADATA_KEYS = /^(?!(react|componentStack)$)/;

/** Any message can quote customer data, so only error classes and stack frames are kept. */
function redactEvent(event: Event, staffId: string | null): void {
  for (const error of event.errors) {
    // The stack parser can mistake a line of the message for a frame.
    error.stacktrace = error.stacktrace.filter(
      ({ file }) => file && !error.errorMessage.includes(file)
    );
    error.errorMessage = '[REDACTED]';
  }
  event.device.id = undefined;
  event.setUser(staffId ?? undefined);
}

/** Without an `apiKey`, Bugsnag is not started and nothing is reported. */
export function startCrashReports(apiKey: string | undefined): CrashReports {
  if (!apiKey) return { setStaffId: () => undefined, reportError: () => undefined };

  let currentStaffId: string | null = null;
  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Breadcrumbs would hold request URLs and console output.
    enabledBreadcrumbTypes: [],
    redactedKeys: [REDACTED_METADATA_KEYS],
    onError: (event) => redactEvent(event, currentStaffId),
  });
  return {
    setStaffId(staffId) {
      currentStaffId = staffId;
    },
    reportError: (error) => client.notify(error as NotifiableError),
  };
}
