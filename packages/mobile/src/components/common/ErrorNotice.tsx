// Shows why a request failed, and nothing when it did not.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { Notice, type NoticeProps } from './Notice';

interface ErrorNoticeProps extends Pick<NoticeProps, 'style'> {
  error: unknown;
  onRetry?(): void;
}

export function ErrorNotice({
  error,
  style,
  onRetry,
}: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      message={message}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      style={style}
    />
  );
}
