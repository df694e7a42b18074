// The phone's notification tray, with the foreground service's notification.

import type { ReactElement } from 'react';
import type { LocalNotification } from '../../src/services/device/notificationTypes';
import { RecordList } from './RecordList';
import { Section, type PhoneSectionProps } from './Section';

export function NotificationsSection({
  phone,
}: PhoneSectionProps): ReactElement {
  const { localNotifications } = phone.device;

  function renderNotification(notification: LocalNotification): ReactElement {
    const { title, body, action } = notification;
    return (
      <>
        <strong>{title}</strong>
        <span>{body}</span>
        <div className="row">
          <button
            onClick={() => localNotifications.pressNotification(notification)}
          >
            Open
          </button>
          {action && (
            <button
              onClick={() => localNotifications.pressAction(notification)}
            >
              {localNotifications.labels?.actions[action.name]}
            </button>
          )}
        </div>
      </>
    );
  }

  return (
    <Section title="Notifications">
      <RecordList
        records={phone.listNotifications().map(renderNotification)}
        emptyText="The tray is empty."
      />
      <button onClick={() => phone.push.replayMessages()}>
        Replay the push messages ({phone.push.messages.length})
      </button>
    </Section>
  );
}
