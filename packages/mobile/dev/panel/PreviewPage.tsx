// The framed phone and the dev panel. The fakes are mutable objects in another
// window, so the page renders again on a timer and after each input.

import { useEffect, useReducer, useState, type ReactElement } from 'react';
import type { SimulatedPhone } from '../preview/SimulatedPhone';
import { ConditionsSection } from './ConditionsSection';
import { EmailSection } from './EmailSection';
import { LinksSection } from './LinksSection';
import { LocationSection } from './LocationSection';
import { NotificationBanner } from './NotificationBanner';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { SignInSection } from './SignInSection';
import { SimulationSection } from './SimulationSection';
import { SpeechSection } from './SpeechSection';

const RENDER_INTERVAL_MS = 500;

export function PreviewPage(): ReactElement {
  const [phone, setPhone] = useState<SimulatedPhone>();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const timer = setInterval(forceRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="phone">
        <iframe
          title="Phone"
          src={`/preview/phone${location.search}`}
          onLoad={event =>
            setPhone(event.currentTarget.contentWindow?.simulatedPhone)
          }
        />
        {phone && (
          <NotificationBanner notifications={phone.device.localNotifications} />
        )}
      </div>
      <main className="panel" onChange={forceRender}>
        {phone && (
          <>
            <div>
              <SignInSection phone={phone} />
              <LocationSection phone={phone} />
              <SimulationSection phone={phone} />
              <ConditionsSection phone={phone} />
              <PermissionsSection phone={phone} />
            </div>
            <div>
              <NotificationsSection phone={phone} />
              <SpeechSection phone={phone} />
              <EmailSection />
              <LinksSection phone={phone} />
            </div>
          </>
        )}
      </main>
    </>
  );
}
