import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
  type RefCallback,
} from 'react';
import type { View } from 'react-native';
import { SAVE_FAILED } from '../../constants/labels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Write } from '../../hooks/useWrite';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout, Row } from './Layout';

interface MessageProps {
  message: string;
}

/** Lets a form know where its errors are, so that it can scroll to the first. */
export const ErrorViewContext = createContext<RefCallback<View> | null>(null);

export function ErrorMessage({ message }: MessageProps): ReactElement {
  const track = useContext(ErrorViewContext);
  useAnnouncement(message);
  return (
    <Row ref={track} role="alert">
      <Icon name="alert-circle-outline" size="small" tone="danger" />
      <AppText size="small" tone="danger">
        {message}
      </AppText>
    </Row>
  );
}

/** Something worth a second look, which blocks nothing. */
export function Notice({ message }: MessageProps): ReactElement {
  useAnnouncement(message);
  return (
    <Row role="status" style={layout.shrink}>
      <Icon name="information-circle-outline" size="small" tone="goldText" />
      <AppText size="small" tone="muted">
        {message}
      </AppText>
    </Row>
  );
}

export function WriteFailure({ status }: Pick<Write, 'status'>): ReactNode {
  return status === 'error' && <ErrorMessage message={SAVE_FAILED} />;
}
