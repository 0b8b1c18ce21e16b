import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppLockContext } from '~/entity/lock';
import { DeviceContext } from '~/shared/device';
import { createRequiredContext } from '~/shared/lib';
import { SessionContext } from '~/shared/session';
import type { Services } from './createServices';

const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export { useServices };

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <ServicesContext value={services}>
      <DeviceContext value={services.device}>
        <SessionContext value={services.session}>
          <AppLockContext value={services.appLock}>
            <QueryClientProvider client={services.queryClient}>
              <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
            </QueryClientProvider>
          </AppLockContext>
        </SessionContext>
      </DeviceContext>
    </ServicesContext>
  );
}
