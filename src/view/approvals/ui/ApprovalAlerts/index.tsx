import type { ReactElement } from 'react';
import { usePermissions } from '~/shared/session';
import { NewRequestToast } from '../NewRequestToast';
import { OutcomeAlert } from '../OutcomeAlert';

/** On any screen, tells the owner of a new request and its author of the outcome. */
export function ApprovalAlerts(): ReactElement {
  return usePermissions().isOwner ? <NewRequestToast /> : <OutcomeAlert />;
}
