import {
  createContext,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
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

/** The mounted error views of the enclosing form, which scrolls to the first of them. */
export const ErrorViewsContext = createContext<Set<View> | null>(null);

export function ErrorMessage({ message }: MessageProps): ReactElement {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);
  useAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    if (!errorViews || !view) return undefined;
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews]);

  return (
    <Row ref={viewRef} role="alert">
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
