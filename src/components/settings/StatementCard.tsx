import type { ReactElement } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Heading } from '../common/Heading';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Layout';

interface StatementCardProps {
  icon: IconName;
  title: string;
  children: string;
}

export function StatementCard({ icon, title, children }: StatementCardProps): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Icon name={icon} tone="goldText" />
        <Heading>{title}</Heading>
      </Row>
      <AppText size="small" tone="muted">
        {children}
      </AppText>
    </Card>
  );
}
