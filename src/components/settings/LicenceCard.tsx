import type { ReactElement } from 'react';
import type licences from '../../constants/licences.json';
import { formatCount } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divided } from '../common/Divided';
import { ListRow } from '../common/ListRow';
import { ShowAll } from '../common/ShowAll';

export function LicenceCard({ licence, text, packages }: (typeof licences)[number]): ReactElement {
  return (
    <Card title={licence} subtitle={formatCount(packages.length, 'package')}>
      <ShowAll values={packages} limit={5}>
        {(shown) => (
          <Divided>
            {shown.map(({ name, version, copyright }) => (
              <ListRow key={name + version} label={`${name} ${version}`} detail={copyright} />
            ))}
          </Divided>
        )}
      </ShowAll>
      <AppText size="caption" tone="muted">
        {text}
      </AppText>
    </Card>
  );
}
