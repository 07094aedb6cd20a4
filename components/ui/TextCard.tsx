import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconLine } from './IconLine';

export function TextCard({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <Card>
      <IconLine icon={icon} text={title} variant="heading" color="primaryDark" />
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}
