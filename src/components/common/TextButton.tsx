import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout, Row } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

interface TextButtonProps extends TappableProps {
  label: string;
  icon?: IconName;
  small?: boolean;
}

export function TextButton({ label, icon, small, ...props }: TextButtonProps): ReactElement {
  return (
    <Tappable style={layout.shrink} {...props}>
      <Row>
        {icon && <Icon name={icon} size={small ? 'small' : 'regular'} tone="goldText" />}
        <AppText size={small ? 'small' : 'body'} weight="semibold" tone="goldText">
          {label}
        </AppText>
      </Row>
    </Tappable>
  );
}
