import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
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
          <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
        </SessionContext>
      </DeviceContext>
    </ServicesContext>
  );
}
